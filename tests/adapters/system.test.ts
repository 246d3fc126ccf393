import { Image } from 'expo-image';
import { Share } from 'react-native';

import { nativeSystem } from '@/adapters/system';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

it('shares text as the message, since Android ignores the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSystem.shareText('https://sepal.example/invite/1');

  expect(share).toHaveBeenCalledWith({ message: 'https://sepal.example/invite/1' });
});

it('clears the images in memory and on disk', async () => {
  await nativeSystem.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
