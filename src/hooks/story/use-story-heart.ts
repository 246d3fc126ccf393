import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Story } from '@/dtos';
import { useOutbox, useQueuedChange } from '@/outbox/use-outbox';
import { showErrorToast } from '@/services/error-toast';

/** Returns the story's heart state with any queued heart applied, and a function that changes it. */
export function useStoryHeart(story: Story) {
  const outbox = useOutbox();
  const queuedHeart = useQueuedChange('storyHeart', ({ storyId }) => storyId === story.id);

  function setHearted(hearted: boolean) {
    if (hearted) void impactAsync(ImpactFeedbackStyle.Light);
    outbox.enqueue('storyHeart', { storyId: story.id, hearted }).catch(showErrorToast);
  }

  return { hearted: queuedHeart?.hearted ?? story.hearted, setHearted };
}
