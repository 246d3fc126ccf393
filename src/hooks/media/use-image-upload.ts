import { useMutation } from '@tanstack/react-query';

import type { MediaSource } from '@/adapters/media-picker';
import type { Media } from '@/dtos';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { showErrorToast } from '@/services/error-toast';
import { uploadMedia } from '@/services/media.service';
import { type SheetAction, showActionSheet } from '@/stores/action-sheet.store';
import { showToast } from '@/stores/toast.store';
import type { DraftMedia } from '@/utils/media/draft-media';

import { createMediaSourceActions, useMediaPicker } from './use-media-picker';

interface ImageUploadOptions {
  /** Offers the system's square crop. */
  isSquare?: boolean;
  onUploaded: (media: Media) => void;
}

/** Picks one photo and uploads it at once, for pictures that are not queued, such as an avatar or a cover. */
export function useImageUpload({ isSquare, onUploaded }: ImageUploadOptions) {
  const { pickMedia, isPreparing } = useMediaPicker();
  const upload = useMutation({
    mutationFn: (image: DraftMedia) => uploadMedia(image.file).finally(() => deleteDraftMedia([image])),
    onSuccess: (media) => onUploaded(media),
    onError: showErrorToast,
  });

  async function pickAndUploadImage(source: MediaSource) {
    const { media, refusal } = await pickMedia({ source, types: ['image'], limit: 1, isSquare });
    if (refusal) showToast(refusal, { tone: 'error' });
    if (media[0]) upload.mutate(media[0]);
  }

  function chooseImage({ title, extraActions = [] }: { title: string; extraActions?: SheetAction[] }) {
    const sourceActions = createMediaSourceActions(['image'], (source) => void pickAndUploadImage(source));
    showActionSheet({ title, actions: [...sourceActions, ...extraActions] });
  }

  return { chooseImage, isUploading: isPreparing || upload.isPending };
}
