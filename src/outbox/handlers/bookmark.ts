import type { Article, Recipe } from '@/dtos';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { addBookmark, removeBookmark } from '@/services/knowledge.service';
import { applyBookmarkChange, type WorkListing } from '@/utils/knowledge/work-listing';

import type { OutboxHandler } from '../types';

/** Sends the last bookmark change of each article or recipe. */
export const bookmarkHandler: OutboxHandler<{ work: WorkListing; bookmarked: boolean }> = {
  noun: { singular: 'bookmark', plural: 'bookmarks' },
  getPartition: ({ work }) => `bookmark:${work.id}`,
  getSummary: ({ work }) => work.title,
  replacesUnsentItems: true,

  async send(change, { queryClient, signal }) {
    const { work, bookmarked } = change;
    await (bookmarked ? addBookmark : removeBookmark)(work.kind, work.id, signal);
    await waitForRunningFetches(queryClient, knowledgeKeys.all);
    queryClient.setQueryData<Article | Recipe | null>(
      knowledgeKeys.detail(work.kind, work.id),
      (cached) => cached && { ...cached, bookmarked },
    );
    queryClient.setQueryData<WorkListing[]>(
      knowledgeKeys.bookmarks,
      (savedWorks) => savedWorks && applyBookmarkChange(savedWorks, change),
    );
  },
};
