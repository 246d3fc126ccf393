import { useVideoPlayer, type VideoPlayer } from 'expo-video';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** Creates the app's only kind of video player: muted and mixing, so that it never pauses other apps' audio. */
export function useMutedVideoPlayer(uri: string, { loop = true } = {}): VideoPlayer {
  return useVideoPlayer(uri, (player) => {
    player.audioMixingMode = 'mixWithOthers';
    player.muted = true;
    player.loop = loop;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
}
