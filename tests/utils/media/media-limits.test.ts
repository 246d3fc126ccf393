import type { ImagePickerAsset } from 'expo-image-picker';

import { findMediaRefusal } from '@/utils/media/media-limits';
import { buildAsset } from '@tests/support/media';

const MEGABYTE = 1024 * 1024;

describe('findMediaRefusal', () => {
  it.each<[string, Partial<ImagePickerAsset>]>([
    ['a photo of exactly 20 MB', { fileSize: 20 * MEGABYTE }],
    ['a photo from a 50-megapixel camera', { width: 8160, height: 6144 }],
    ['a photo of unknown size', { fileSize: undefined, width: 0, height: 0 }],
    ['a MOV video of exactly 3 minutes', { type: 'video', mimeType: 'video/quicktime', duration: 180_000 }],
  ])('accepts %s', (_description, overrides) => {
    expect(findMediaRefusal(buildAsset(overrides))).toBeNull();
  });

  it.each<[string, Partial<ImagePickerAsset>]>([
    ['Photos can be up to 20 MB.', { fileSize: 20 * MEGABYTE + 1 }],
    ['Photos can be up to 50 megapixels.', { width: 12_000, height: 9000 }],
    ['Videos can be up to 3 minutes long.', { type: 'video', duration: 180_001 }],
    ['Videos can be up to 200 MB.', { type: 'video', fileSize: 200 * MEGABYTE + 1 }],
    ['Videos need to be MP4 or MOV files.', { type: 'video', mimeType: 'video/webm' }],
  ])('refuses with "%s"', (expectedMessage, overrides) => {
    expect(findMediaRefusal(buildAsset(overrides))).toBe(expectedMessage);
  });
});
