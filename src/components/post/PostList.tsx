import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';

import { PagedList } from '@/components/containers';
import { PostListSkeleton } from '@/components/skeleton/PostListSkeleton';
import type { Post, PostPage } from '@/dtos';

import { PostCard } from './PostCard';

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40, minimumViewTime: 150 };

/** The props of a list or grid of posts. */
export interface PostListProps {
  query: UseInfiniteQueryResult<InfiniteData<PostPage>>;
  empty: ReactElement;
  header?: ReactElement;
  onRefresh?: () => void;
}

function findPlayingIndex(viewableItems: ViewToken<Post>[]): number | null {
  const videoItem = viewableItems.find(({ item }) => item?.media.some(({ type }) => type === 'video'));
  return (videoItem ?? viewableItems.at(0))?.index ?? null;
}

/** Paged post cards, of which only the first visible one with a video may play. */
export function PostList({ query, empty, header, onRefresh }: PostListProps) {
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  const [playingIndex, setPlayingIndex] = useState<number | null>(0);

  return (
    <PagedList
      ref={listRef}
      query={query}
      header={header}
      empty={empty}
      onRefresh={onRefresh}
      skeleton={<PostListSkeleton />}
      renderItem={({ item, index }) => <PostCard post={item} isVisible={index === playingIndex} />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => setPlayingIndex(findPlayingIndex(viewableItems))}
    />
  );
}
