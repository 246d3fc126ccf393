import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import type { Article, Bookmark } from '@/dtos';
import { persistedQueryOptions } from '@/queries/persistence';
import { listAllBookmarks } from '@/services/knowledge.service';
import { createArticleListing, createRecipeListing, type WorkListing } from '@/utils/knowledge/work-listing';

import { knowledgeKeys } from './knowledge-keys';

const DOWNLOAD_STALE_TIME_MS = 60 * 60 * 1000;

/** Stores each work under its detail key, since all of them together could exceed the size of one stored query. */
function storeBookmarkedWorks(queryClient: QueryClient, bookmarks: Bookmark[]): void {
  queryClient.setQueryDefaults(knowledgeKeys.details, persistedQueryOptions);
  for (const { kind, id, article, recipe } of bookmarks) {
    const queryKey = knowledgeKeys.detail(kind, id);
    // A bookmark lacks nextEpisode, so the cached value is kept and the work is fetched again when it opens.
    const nextEpisode = queryClient.getQueryData<Article | null>(queryKey)?.nextEpisode;
    queryClient.setQueryData(queryKey, article ? { ...article, nextEpisode } : recipe);
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

function createListings({ article, recipe }: Bookmark): WorkListing[] {
  if (article) return [createArticleListing(article)];
  return recipe ? [createRecipeListing(recipe)] : [];
}

const bookmarksQueryOptions = queryOptions({
  queryKey: knowledgeKeys.bookmarks,
  queryFn: async ({ client, signal }) => {
    const bookmarks = await listAllBookmarks(signal);
    storeBookmarkedWorks(client, bookmarks);
    return bookmarks.flatMap(createListings);
  },
  ...persistedQueryOptions,
});

/** Loads the bookmarked works, newest first. */
export function useBookmarks() {
  return useQuery(bookmarksQueryOptions);
}

/** Keeps every bookmarked work readable offline, including those bookmarked on another phone. */
export function useBookmarkDownload(): void {
  useQuery({ ...bookmarksQueryOptions, staleTime: DOWNLOAD_STALE_TIME_MS, notifyOnChangeProps: [] });
}
