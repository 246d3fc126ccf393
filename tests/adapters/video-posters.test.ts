import { nativeVideoPosters } from '@/adapters/video-posters';

jest.mock('expo-video-thumbnails', () => ({
  getThumbnailAsync: async (videoUri: string) => ({ uri: `${videoUri}.jpg`, width: 720, height: 1280 }),
}));

it('returns the URI of the thumbnail', async () => {
  expect(await nativeVideoPosters.createPoster('file:///clip.mov')).toBe('file:///clip.mov.jpg');
});
