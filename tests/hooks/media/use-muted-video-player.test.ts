import { renderHook } from '@testing-library/react-native';

import { useMutedVideoPlayer } from '@/hooks/media/use-muted-video-player';

it('mutes a player and mixes its audio before anything plays it', () => {
  const { result } = renderHook(() => useMutedVideoPlayer('https://api.sepal.test/media/video'));

  expect(result.current).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
  expect(result.current.play).not.toHaveBeenCalled();
});
