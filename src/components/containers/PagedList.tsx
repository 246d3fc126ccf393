import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { RowSkeleton } from '@/components/skeleton';
import { Notice, OfflineBanner, Spinner } from '@/components/ui';
import { useTabBarScroll } from '@/hooks/navigation/use-tab-bar-scroll';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { flattenPages, type PagedData } from '@/queries/paged';
import { showToast } from '@/stores/toast.store';
import { layout } from '@/theme';

import { ListCell } from './ListCell';
import { QueryView } from './QueryView';

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>>;

/** The rows are the query's items, unless `items` gives derived rows, such as pending items or headings. */
type RowSource<Item> =
  { query: PagedQuery<Item>; items?: undefined } | { query: PagedQuery<unknown>; items: readonly Item[] };

interface ListOptions<Item> extends Omit<FlashListProps<Item>, 'data'> {
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the rows and stays visible in every state. */
  header?: ReactNode;
  /** The space between rows in px. */
  gap?: number;
  /** Whether the list has the screen's side padding. */
  padded?: boolean;
  showsOfflineBanner?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function getRows<Item>(source: RowSource<Item>): readonly Item[] {
  if (source.items !== undefined) return source.items;
  return flattenPages(source.query.data);
}

function getDefaultKey(item: object, index: number): string {
  return String('id' in item ? item.id : index);
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  if (query.isFetchingNextPage) return <Spinner aria-label="Loading more" className="py-5" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      message="We couldn’t load more."
      action={{ label: 'Try again', onPress: () => void query.fetchNextPage() }}
      className="mt-3"
    />
  );
}

/** The list for an infinite query, with its loading, empty, error and offline states, refresh and paging. */
export function PagedList<Item extends object>(props: RowSource<Item> & ListOptions<Item>) {
  const {
    query,
    items,
    empty,
    skeleton,
    header,
    gap = layout.gap,
    padded = true,
    showsOfflineBanner = true,
    onScroll,
    onRefresh,
    ...listProps
  } = props;
  const rows = getRows<Item>(props);
  const isFocused = useIsFocused();
  const { endPadding, handleScroll } = useTabBarScroll();
  const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);

  const refreshControl = useRefreshControl(async () => {
    onRefresh?.();
    const { isError } = await query.refetch();
    if (isError) showToast('We couldn’t refresh. Try again in a moment.', { tone: 'error' });
  });

  const loadNextPage = () => {
    // After a failure only the retry button loads the page, so that scrolling does not repeat the request.
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  };

  return (
    <View className="flex-1">
      {showsOfflineBanner && query.data && <OfflineBanner className="mx-4 mb-2" />}
      <FlashList
        data={rows}
        keyExtractor={getDefaultKey}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={renderSeparator}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          <QueryView query={query} skeleton={skeleton ?? <RowSkeleton />}>
            {() => empty}
          </QueryView>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        contentContainerStyle={{
          paddingHorizontal: padded ? layout.screenPadding : 0,
          paddingTop: 4,
          paddingBottom: endPadding,
        }}
        keyboardShouldPersistTaps="handled"
        // FlashList's default would insert a new first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        // A covered screen can have no height, so that its list is always at its end.
        onEndReached={isFocused ? loadNextPage : undefined}
        onEndReachedThreshold={1}
        onScroll={(event) => {
          handleScroll(event);
          onScroll?.(event);
        }}
        {...listProps}
      />
    </View>
  );
}
