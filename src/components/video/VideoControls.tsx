import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { IconButton, Text } from '@/components/ui';
import { formatDuration } from '@/utils/format-time';

import { SoundToggle } from './SoundToggle';

const SEEK_STEP_SECONDS = 5;

function seekToFraction(player: VideoPlayer, fraction: number) {
  if (player.duration > 0) player.currentTime = clamp(fraction, 0, 1) * player.duration;
}

/** Pause, a draggable progress bar, the elapsed time and sound, drawn for a dark backdrop. */
export function VideoControls({ player }: { player: VideoPlayer }) {
  const [trackWidth, setTrackWidth] = useState(1);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const elapsedSeconds = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  const percent = player.duration > 0 ? (100 * elapsedSeconds) / player.duration : 0;

  const seekGesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ x }) => seekToFraction(player, x / trackWidth))
    .onUpdate(({ x }) => seekToFraction(player, x / trackWidth));

  return (
    <View className="flex-row items-center rounded-full bg-scrim/60 px-1">
      <IconButton
        compact
        filled
        variant="plain"
        color="on-picture"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <GestureDetector gesture={seekGesture}>
        <View
          accessible
          role="slider"
          aria-label="Video position"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(percent)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            player.seekBy(nativeEvent.actionName === 'increment' ? SEEK_STEP_SECONDS : -SEEK_STEP_SECONDS)
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          className="h-11 flex-1 justify-center"
        >
          <View className="h-1 overflow-hidden rounded-full bg-on-picture/30">
            <View className="h-1 rounded-full bg-on-picture" style={{ width: `${percent}%` }} />
          </View>
        </View>
      </GestureDetector>
      <Text variant="caption" color="on-picture" className="ml-3 min-w-8">
        {formatDuration(Math.floor(elapsedSeconds))}
      </Text>
      <SoundToggle player={player} variant="plain" />
    </View>
  );
}
