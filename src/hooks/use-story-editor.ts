import { StackActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { MediaSource } from '@/adapters/media-picker';
import type { Audience, StoryTag } from '@/dtos';
import { useOutbox } from '@/outbox/use-outbox';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { showErrorToast } from '@/services/error-toast';
import type { DraftMedia } from '@/utils/draft-media';

import { useAppNavigation } from './use-app-navigation';
import { useDiscardGuard } from './use-discard-guard';
import { useMediaPicker } from './use-media-picker';

const DISCARD_PROMPT = {
  title: 'Discard this story?',
  message: 'It hasn’t been shared, and won’t be saved.',
};

/** What the editor adds to a picked photo or video. */
export interface StoryEdits {
  tags: StoryTag[];
  altText: string;
  audience: Audience;
}

/** Holds the file of a new story until it goes to the outbox, and deletes it if the member leaves instead. */
export function useStoryEditor() {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { pickMedia, isPreparing } = useMediaPicker();
  const [media, setMedia] = useState<DraftMedia>();
  const [mediaError, setMediaError] = useState<string>();
  const { allowLeave } = useDiscardGuard(media !== undefined, DISCARD_PROMPT);
  const isQueuedRef = useRef(false);

  useEffect(
    () => () => {
      if (media && !isQueuedRef.current) void deleteDraftMedia([media]);
    },
    [media],
  );

  async function chooseMedia(source: MediaSource) {
    const result = await pickMedia({ source, types: ['image', 'video'], limit: 1 });
    // The member left while the file was being prepared.
    if (!navigation.isFocused()) return deleteDraftMedia(result.media);
    setMedia(result.media.at(0));
    setMediaError(result.refusal);
  }

  async function shareStory({ tags, altText, audience }: StoryEdits) {
    if (!media || isQueuedRef.current) return;
    isQueuedRef.current = true;
    const tagInputs = tags.map(({ targetId, x, y, style }) => ({ targetId, x, y, style }));
    try {
      await outbox.enqueue('story', { media: [{ ...media, altText }], tags: tagInputs, audience });
    } catch (error) {
      isQueuedRef.current = false;
      return showErrorToast(error);
    }
    allowLeave();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  return { media, mediaError, isPreparing, chooseMedia, shareStory };
}
