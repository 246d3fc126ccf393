import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import type { MediaSource } from '@/adapters/media-picker';
import { useMediaPicker } from '@/hooks/media/use-media-picker';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOutbox } from '@/outbox/use-outbox';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { getLastAudience } from '@/stores/audience.store';
import { getStoryDraft, saveStoryDraft, type StoryDraft, type StoryEdits } from '@/stores/story-draft.store';

const DISCARD_PROMPT = {
  title: 'Discard this story?',
  message: 'It hasn’t been shared, and won’t be saved.',
};

function discardStoredDraft(): void {
  const draft = getStoryDraft();
  if (!draft) return;
  saveStoryDraft(null);
  void deleteDraftMedia([draft.media]);
}

/** Keeps the draft of a new story on the phone until it goes to the outbox or the member discards it. */
export function useStoryEditor() {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { pickMedia, isPreparing } = useMediaPicker();
  // A copy of the stored draft, so that the editor stays on screen during the closing animation.
  const [draft, setDraft] = useState(getStoryDraft);
  const [mediaError, setMediaError] = useState<string>();
  const { allowLeave } = useDiscardGuard(draft !== null, {
    ...DISCARD_PROMPT,
    onDiscard: discardStoredDraft,
  });

  function replaceDraft(nextDraft: StoryDraft) {
    saveStoryDraft(nextDraft);
    setDraft(nextDraft);
  }

  function editDraft(getChanges: (edits: StoryEdits) => Partial<StoryEdits>) {
    const storedDraft = getStoryDraft();
    if (storedDraft) replaceDraft({ ...storedDraft, ...getChanges(storedDraft) });
  }

  async function chooseMedia(source: MediaSource) {
    const { media, refusal } = await pickMedia({ source, types: ['image', 'video'], limit: 1 });
    // The member left while the file was being prepared.
    if (!navigation.isFocused()) return deleteDraftMedia(media);
    if (media[0]) replaceDraft({ media: media[0], tags: [], altText: '', audience: getLastAudience() });
    setMediaError(refusal);
  }

  const shareStory = useSingleFlight(async () => {
    const storedDraft = getStoryDraft();
    if (!storedDraft) return;
    const { media, altText, audience } = storedDraft;
    const tags = storedDraft.tags.map(({ targetId, x, y, style }) => ({ targetId, x, y, style }));
    await outbox.enqueue('story', { media: [{ ...media, altText }], tags, audience });
    saveStoryDraft(null);
    allowLeave();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  });

  return { draft, mediaError, isPreparing, chooseMedia, editDraft, shareStory };
}
