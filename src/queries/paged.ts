import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Page } from '@/dtos';

import { persistedQueryOptions } from './persistence';

/** The cached pages of a list. */
export type PagedData<Item> = InfiniteData<Page<Item>, unknown>;

interface PagedQueryConfig<ListPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ListPage>;
  /** Keeps the first page readable offline. */
  isPersisted?: boolean;
}

/** Builds the `useInfiniteQuery` options of an `{items, nextCursor}` list. */
export function pagedQueryOptions<ListPage extends Page<unknown>>(config: PagedQueryConfig<ListPage>) {
  return infiniteQueryOptions<ListPage, Error, InfiniteData<ListPage>, QueryKey, string | null>({
    queryKey: config.queryKey,
    queryFn: ({ pageParam, signal }) => config.fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...(config.isPersisted && persistedQueryOptions),
  });
}

/** Returns the items of all loaded pages, in order. */
export function flattenPages<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the items of every cached list under `keyPrefix`, which must hold only lists of `Item`. */
export function getCachedItems<Item>(queryClient: QueryClient, keyPrefix: QueryKey): Item[] {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey: keyPrefix })
    .flatMap(([, data]) => flattenPages(data));
}

/** Replaces the items of each page of every cached list under `keyPrefix`, which must hold only lists of `Item`. */
export function transformCachedItems<Item>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  transformItems: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const [queryKey, data] of queryClient.getQueriesData<PagedData<Item>>({ queryKey: keyPrefix })) {
    const state = queryClient.getQueryState(queryKey);
    if (!data || !state) continue;
    const pages = data.pages.map((page, index) => ({ ...page, items: transformItems(page.items, index) }));
    // A local edit says nothing about the rest of the list, so a stale list stays stale.
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated)
      void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

/** Maps the items of every cached list under `keyPrefix`. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateItem: (item: Item) => Item,
): void {
  transformCachedItems<Item>(queryClient, keyPrefix, (items) => items.map(updateItem));
}

/** Removes the matching items from every cached list under `keyPrefix`. */
export function removeCachedItems<Item>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  shouldRemove: (item: Item) => boolean,
): void {
  transformCachedItems<Item>(queryClient, keyPrefix, (items) => items.filter((item) => !shouldRemove(item)));
}

/** Puts `newItem` first in every cached list under `keyPrefix`, and removes any other copy of it. */
export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  newItem: Item,
): void {
  transformCachedItems<Item>(queryClient, keyPrefix, (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== newItem.id);
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}
