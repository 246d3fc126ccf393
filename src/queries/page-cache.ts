import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

type CachedPages<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }>;

/** Replaces the items of each page of every paged query under `queryKey`. */
export function transformCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  transformItems: (items: Item[], pageIndex: number) => Item[],
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<CachedPages<Item>>(
      query.queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({ ...page, items: transformItems(page.items, index) })),
        },
      // A local edit must not make a stale list count as fresh.
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

/** Moves or adds `item` to the start of every loaded paged query under `queryKey`. */
export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
) {
  transformCachedItems<Item>(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}
