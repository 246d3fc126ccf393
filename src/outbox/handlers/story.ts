import type { Audience, ContentRef, StoryTagInput } from '@/dtos';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { storyKeys } from '@/queries/story/story-keys';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { createStory } from '@/services/story.service';
import { showToast } from '@/stores/toast.store';

import { type MediaPayload, sendWithMedia } from '../send-with-media';
import type { OutboxHandler } from '../types';

/** Either `media` holds one item, or it is empty and `sharedRef` is set. */
interface StoryPayload extends MediaPayload {
  sharedRef?: ContentRef;
  tags?: StoryTagInput[];
  audience: Audience;
}

/** Publishes a photo, a video or a shared card as a story. */
export const storyHandler: OutboxHandler<StoryPayload> = {
  noun: { singular: 'story', plural: 'stories' },
  getPartition: () => 'stories',
  getSummary: ({ sharedRef }) => (sharedRef ? `Shared ${sharedRef.kind}` : 'New story'),

  async send(payload, context) {
    const { sharedRef, tags, audience } = payload;
    const { clientId, queryClient, signal } = context;
    await sendWithMedia(payload, context, ([item]) => {
      const content = sharedRef
        ? { sharedRef: { kind: sharedRef.kind, id: sharedRef.id } }
        : { mediaKey: item.key, posterKey: item.posterKey, altText: item.altText };
      return createStory({ clientId, tags, audience, ...content }, signal);
    });
    await waitForRunningFetches(queryClient, storyKeys.all);
    // Awaited, so that the rail shows the story before it stops showing the queued item.
    await queryClient.invalidateQueries({ queryKey: storyKeys.all });
    showToast('Added to your story.', { tone: 'success' });
  },

  onDiscard: ({ media }) => deleteDraftMedia(media),
};
