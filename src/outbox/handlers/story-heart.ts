import { waitForRunningFetches } from '@/queries/running-fetches';
import { updateCachedStory } from '@/queries/story/story-cache';
import { storyKeys } from '@/queries/story/story-keys';
import { isNotFoundError } from '@/services/api-error';
import { setStoryHearted } from '@/services/story.service';

import type { OutboxHandler } from '../types';

/** Sends the last heart state of each story, and drops it if the story has expired or is deleted. */
export const storyHeartHandler: OutboxHandler<{ storyId: string; hearted: boolean }> = {
  noun: { singular: 'heart', plural: 'hearts' },
  getPartition: ({ storyId }) => `story-heart:${storyId}`,
  replacesUnsentItems: true,

  async send({ storyId, hearted }, { queryClient, signal }) {
    try {
      await setStoryHearted(storyId, hearted, signal);
      await waitForRunningFetches(queryClient, storyKeys.lists);
      updateCachedStory(queryClient, storyId, { hearted });
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      void queryClient.invalidateQueries({ queryKey: storyKeys.all });
    }
  },
};
