import { commentKeys } from '@/queries/comment/comment-keys';
import { prependCachedItem } from '@/queries/paged';
import { postKeys } from '@/queries/post/post-keys';
import { refreshPost } from '@/queries/post/use-post';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { meQueryKey } from '@/queries/use-session-refresh';
import { createComment } from '@/services/comment.service';

import type { OutboxHandler } from '../types';

/** Sends the comments on each post in the order in which they were written. */
export const commentHandler: OutboxHandler<{ postId: string; text: string }> = {
  noun: { singular: 'comment', plural: 'comments' },
  getPartition: ({ postId }) => `comment:${postId}`,
  getSummary: ({ text }) => text,

  async send({ postId, text }, { clientId, queryClient, signal }) {
    const comment = await createComment(postId, { clientId, text }, signal);
    await waitForRunningFetches(queryClient, commentKeys.byPost(postId));
    prependCachedItem(queryClient, commentKeys.byPost(postId), comment);

    // commentCount is fetched, not incremented: a concurrent refetch may already include this comment.
    await waitForRunningFetches(queryClient, postKeys.all);
    await refreshPost(queryClient, postId, signal);
    void queryClient.invalidateQueries({ queryKey: meQueryKey });
  },
};
