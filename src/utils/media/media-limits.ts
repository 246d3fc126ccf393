import type { ImagePickerAsset } from 'expo-image-picker';

import {
  BYTES_PER_MEGABYTE,
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_MINUTES,
  VIDEO_EXTENSIONS,
} from '@/constants/media';

function findImageRefusal({ fileSize = 0, width, height }: ImagePickerAsset): string | null {
  if (fileSize > MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE) {
    return `Photos can be up to ${MAX_IMAGE_MEGABYTES} MB.`;
  }
  // Rounded, because "50 megapixel" cameras write 50.1; the server receives the resized image.
  if (Math.round((width * height) / 1_000_000) > MAX_IMAGE_MEGAPIXELS) {
    return `Photos can be up to ${MAX_IMAGE_MEGAPIXELS} megapixels.`;
  }
  return null;
}

function findVideoRefusal({ fileSize = 0, duration, mimeType }: ImagePickerAsset): string | null {
  if (mimeType && !VIDEO_EXTENSIONS[mimeType]) {
    return 'Videos need to be MP4 or MOV files.';
  }
  if ((duration ?? 0) > MAX_VIDEO_MINUTES * 60_000) {
    return `Videos can be up to ${MAX_VIDEO_MINUTES} minutes long.`;
  }
  if (fileSize > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE) {
    return `Videos can be up to ${MAX_VIDEO_MEGABYTES} MB.`;
  }
  return null;
}

/** Returns a sentence that names the limit that `asset` exceeds, or null when it exceeds none. */
export function findMediaRefusal(asset: ImagePickerAsset): string | null {
  return asset.type === 'video' ? findVideoRefusal(asset) : findImageRefusal(asset);
}
