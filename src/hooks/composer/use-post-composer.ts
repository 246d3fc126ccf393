import { StackActions, usePreventRemove } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';

import type { MediaSource } from '@/adapters/media-picker';
import { MAX_POST_MEDIA_COUNT } from '@/constants/composer';
import { useMediaPicker } from '@/hooks/media/use-media-picker';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOutbox } from '@/outbox/use-outbox';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { showErrorToast } from '@/services/error-toast';
import { showActionSheet } from '@/stores/action-sheet.store';
import {
  clearPostDraft,
  getPostDraft,
  hasDraftContent,
  updatePostDraft,
  usePostDraft,
} from '@/stores/post-draft.store';

function askToKeepDraft(leaveScreen: () => void) {
  function discardDraft() {
    void deleteDraftMedia(getPostDraft().media);
    leaveScreen();
    clearPostDraft();
  }

  showActionSheet({
    title: 'Keep this post for later?',
    actions: [
      { label: 'Save draft', icon: FilePen, onPress: leaveScreen },
      { label: 'Discard post', icon: Trash, destructive: true, onPress: discardDraft },
    ],
  });
}

/** Keeps the spot of an abandoned "Post here" out of a later post. */
function clearEmptyDraft() {
  if (!hasDraftContent(getPostDraft())) clearPostDraft();
}

/** Holds the draft of a new post, asks about it when the member leaves, and hands it to the outbox. */
export function usePostComposer() {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const draft = usePostDraft();
  const { pickMedia, isPreparing } = useMediaPicker();
  const [mediaError, setMediaError] = useState<string>();
  // A ref, because a second tap can arrive before the next render.
  const isSharingRef = useRef(false);

  useEffect(() => clearEmptyDraft, []);

  usePreventRemove(hasDraftContent(draft), ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSharingRef.current) leaveScreen();
    else askToKeepDraft(leaveScreen);
  });

  async function addMedia(source: MediaSource) {
    const limit = MAX_POST_MEDIA_COUNT - draft.media.length;
    setMediaError(undefined);
    const { media, refusal } = await pickMedia({ source, types: ['image', 'video'], limit });
    // The member left while the files were being prepared.
    if (!navigation.isFocused()) return deleteDraftMedia(media);
    if (media.length > 0) updatePostDraft({ media: [...getPostDraft().media, ...media] });
    setMediaError(refusal);
  }

  async function sharePost() {
    if (isSharingRef.current) return;
    if (draft.media.length === 0) return setMediaError('Add at least one photo or video.');
    isSharingRef.current = true;
    try {
      await outbox.enqueue('post', { ...draft, caption: draft.caption.trim() });
    } catch (error) {
      isSharingRef.current = false;
      return showErrorToast(error);
    }
    clearPostDraft();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  return { draft, mediaError, isPreparing, addMedia, sharePost };
}
