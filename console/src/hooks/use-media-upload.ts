import { useMutation } from '@tanstack/react-query';
import { type File } from 'lucide-react';
import { useState } from 'react';

import {
  BYTES_PER_MEGABYTE,
  MAX_IMAGE_MEGABYTES,
  MAX_VIDEO_MEGABYTES,
  VIDEO_EXTENSIONS,
} from '@/constants/media';
import type { Media, MediaType } from '@/dtos';
import { UserFacingError } from '@/services/api-error';
import { api } from '@console/services/api';

/** Identifies running uploads, which a form waits for. */
export const UPLOAD_MUTATION_KEY = ['upload'];

/** What the server accepts of each media type. */
export const MEDIA_RULES = {
  image: {
    mimeTypes: ['image/jpeg', 'image/png', 'image/webp'],
    formats: 'JPEG, PNG or WebP',
    maxMegabytes: MAX_IMAGE_MEGABYTES,
  },
  video: {
    mimeTypes: Object.keys(VIDEO_EXTENSIONS),
    formats: 'MP4 or MOV',
    maxMegabytes: MAX_VIDEO_MEGABYTES,
  },
};

/** Uploads a file of `type` and reports its progress in percent. */
export function useMediaUpload(type: MediaType, onUploaded: (media: Media) => void) {
  const [percent, setPercent] = useState(0);
  const { mimeTypes, formats, maxMegabytes } = MEDIA_RULES[type];

  async function uploadFile(file: File) {
    if (!mimeTypes.includes(file.type)) throw new UserFacingError(`The file must be ${formats}.`);
    if (file.size > maxMegabytes * BYTES_PER_MEGABYTE)
      throw new UserFacingError(`Choose a file of at most ${maxMegabytes} MB.`);
    const body = new FormData();
    body.append('file', file);
    setPercent(0);
    return api.post('/media', {
      body,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => setPercent(Math.round(progress * 100)),
    });
  }

  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: uploadFile,
    onSuccess: (media) => onUploaded(media),
  });
  return { upload, percent };
}
