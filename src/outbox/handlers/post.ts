import { insertCachedPost } from '@/queries/post/post-cache';
import { postKeys } from '@/queries/post/post-keys';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { meQueryKey } from '@/queries/use-session-refresh';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { createPost } from '@/services/post.service';
import type { PostDraft } from '@/stores/post-draft.store';
import { showToast } from '@/stores/toast.store';

import { type MediaPayload, sendWithMedia } from '../send-with-media';
import type { OutboxHandler } from '../types';

/** Publishes a post and puts it at the top of the author's feed. */
export const postHandler: OutboxHandler<PostDraft & MediaPayload> = {
  noun: { singular: 'post', plural: 'posts' },
  getPartition: () => 'posts',
  getSummary: ({ caption }) => caption || 'New post',

  async send(payload, context) {
    const { caption, audience, spot } = payload;
    const { clientId, queryClient, signal } = context;
    const post = await sendWithMedia(payload, context, (media) =>
      createPost({ clientId, media, caption, audience, spotId: spot?.id }, signal),
    );
    await waitForRunningFetches(queryClient, postKeys.lists);
    insertCachedPost(queryClient, post);
    // A post earns XP.
    void queryClient.invalidateQueries({ queryKey: meQueryKey });
    showToast('Your post is shared.', { tone: 'success' });
  },

  onDiscard: ({ media }) => deleteDraftMedia(media),
};
