import { useInfiniteQuery } from '@tanstack/react-query';

import type { Feed } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { listFeedPosts, listHashtagPosts, listPostLikers, listUserPosts } from '@/services/post.service';
import { useMe } from '@/stores/session.store';

import { postKeys } from './post-keys';

/** Loads a home feed, whose first page stays readable offline. */
export function useFeedPosts(feed: Feed) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: postKeys.feed(feed),
      fetchPage: (cursor, signal) => listFeedPosts(feed, cursor, signal),
      isPersisted: true,
    }),
  );
}

/** Loads a member's posts; the own first page stays readable offline. */
export function useUserPosts(userId: string) {
  const me = useMe();
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: postKeys.byUser(userId),
      fetchPage: (cursor, signal) => listUserPosts(userId, cursor, signal),
      isPersisted: userId === me.id,
    }),
  );
}

/** Loads the posts with a hashtag. */
export function useHashtagPosts(tag: string) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: postKeys.byHashtag(tag),
      fetchPage: (cursor, signal) => listHashtagPosts(tag, cursor, signal),
    }),
  );
}

/** Loads the members who like a post. */
export function usePostLikers(postId: string) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: postKeys.likers(postId),
      fetchPage: (cursor, signal) => listPostLikers(postId, cursor, signal),
    }),
  );
}
