import { removeCachedPosts, updateCachedPost } from '@/queries/post/post-cache';
import { postKeys } from '@/queries/post/post-keys';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { isNotFoundError } from '@/services/api-error';
import { likePost, unlikePost } from '@/services/post.service';

import type { OutboxHandler } from '../types';

/** Sends the last like or unlike of each post. */
export const likeHandler: OutboxHandler<{ postId: string; liked: boolean }> = {
  noun: { singular: 'like', plural: 'likes' },
  getPartition: ({ postId }) => `like:${postId}`,
  replacesUnsentItems: true,

  async send({ postId, liked }, { queryClient, signal }) {
    try {
      const likeState = await (liked ? likePost(postId, signal) : unlikePost(postId, signal));
      await waitForRunningFetches(queryClient, postKeys.all);
      updateCachedPost(queryClient, postId, (post) => ({ ...post, ...likeState }));
      void queryClient.invalidateQueries({ queryKey: postKeys.likers(postId) });
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      removeCachedPosts(queryClient, (post) => post.id === postId);
    }
  },
};
