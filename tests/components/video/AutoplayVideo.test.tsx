import { act, renderAsync, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { AutoplayVideo } from '@/components/video/AutoplayVideo';
import { buildMedia } from '@tests/support/fixtures';

jest.mock('@/hooks/navigation/use-is-screen-active', () => ({ useIsScreenActive: () => true }));
jest.mock('expo-video', () => {
  const videoMock = jest.requireActual('@tests/support/expo-video-mock');
  return { ...videoMock, useVideoPlayer: jest.fn(videoMock.useVideoPlayer) };
});

function buildVideo(signature: string) {
  const media = buildMedia({ key: 'video', type: 'video', url: `/media/video?signature=${signature}` });
  return <AutoplayVideo isVisible media={media} contentFit="cover" renderControls={() => null} />;
}

const getPlayerSource = () => jest.mocked(useVideoPlayer).mock.lastCall?.[0];

async function failPlayback() {
  const player = jest.mocked(useVideoPlayer).mock.results.at(-1)?.value;
  const [, onStatusChange] = player.addListener.mock.lastCall;
  await act(async () => onStatusChange({ status: 'error' }));
}

it('keeps its source when a refetch signs the URL anew', async () => {
  await renderAsync(buildVideo('old'));

  await screen.rerenderAsync(buildVideo('new'));

  expect(getPlayerSource()).toMatch(/old$/);
});

it('plays the newly signed URL after the cached one has failed', async () => {
  await renderAsync(buildVideo('expired'));
  await failPlayback();

  await screen.rerenderAsync(buildVideo('new'));

  expect(getPlayerSource()).toMatch(/new$/);
});
