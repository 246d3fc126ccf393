import { useInfiniteQuery } from '@tanstack/react-query';

import { pagedQueryOptions } from '@/queries/paged';
import {
  getStory,
  listArchivedStories,
  listStoryRail,
  listStoryViewers,
  listUserStories,
} from '@/services/story.service';

import { storyKeys } from './story-keys';

// The viewer keeps nothing after it closes, so that it never reopens an expired or deleted story.
const viewerQueryOptions = { gcTime: 0 };

/** Loads the authors of the rail. */
export function useStoryRail() {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: storyKeys.rail,
      fetchPage: (_cursor, signal) => listStoryRail(signal),
      isPersisted: true,
    }),
  );
}

/** Loads a member's active stories. */
export function useUserStories(userId: string) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: storyKeys.byUser(userId),
      fetchPage: (_cursor, signal) => listUserStories(userId, signal),
    }),
    ...viewerQueryOptions,
  });
}

/** Loads one story as a list of one, so that the viewer and the cache handle a single shape. */
export function useSingleStory(storyId: string) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: storyKeys.byId(storyId),
      fetchPage: async (_cursor, signal) => ({ items: [await getStory(storyId, signal)], nextCursor: null }),
    }),
    ...viewerQueryOptions,
  });
}

/** Loads the views of an own story. */
export function useStoryViewers(storyId: string) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: storyKeys.viewers(storyId),
      fetchPage: (cursor, signal) => listStoryViewers(storyId, cursor, signal),
    }),
    ...viewerQueryOptions,
  });
}

/** Loads the own expired stories. */
export function useArchivedStories() {
  return useInfiniteQuery(pagedQueryOptions({ queryKey: storyKeys.archive, fetchPage: listArchivedStories }));
}
