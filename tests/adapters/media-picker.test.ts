import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativeMediaPicker } from '@/adapters/media-picker';
import { MAX_VIDEO_MINUTES } from '@/constants/media';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

it('returns no assets when the picker is cancelled', async () => {
  expect(await nativeMediaPicker.pickAssets({ source: 'library', types: ['image'], limit: 1 })).toEqual([]);
});

it('opens the library with the requested types and limit', async () => {
  await nativeMediaPicker.pickAssets({ source: 'library', types: ['image', 'video'], limit: 3 });

  expect(jest.mocked(launchImageLibraryAsync).mock.calls[0][0]).toMatchObject({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

it('stops a recording before the maximum duration', async () => {
  await nativeMediaPicker.pickAssets({ source: 'videoCamera', types: ['video'], limit: 1 });

  expect(jest.mocked(launchCameraAsync).mock.calls[0][0]?.videoMaxDuration).toBeLessThan(
    MAX_VIDEO_MINUTES * 60,
  );
});
