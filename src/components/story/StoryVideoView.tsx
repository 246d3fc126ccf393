import { VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { SoundToggle } from '@/components/video/SoundToggle';
import type { StoryLayout } from '@/utils/story/story-layout';

interface StoryVideoViewProps {
  player: VideoPlayer;
  layout: StoryLayout;
  isPlaying: boolean;
}

/** A video in the story's frame, with its sound switch. It is transparent until its first frame. */
export function StoryVideoView({ player, layout, isPlaying }: StoryVideoViewProps) {
  const [hasFirstFrame, setHasFirstFrame] = useState(false);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <>
      <View pointerEvents="none" className="absolute" style={layout.frame}>
        <VideoView
          player={player}
          contentFit={layout.contentFit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default SurfaceView ignores the pager's transforms.
          surfaceType="textureView"
          onFirstFrameRender={() => setHasFirstFrame(true)}
          style={{ width: '100%', height: '100%', opacity: hasFirstFrame ? 1 : 0 }}
        />
      </View>
      <View className="absolute right-1.5" style={{ top: layout.tagBounds.top }}>
        <SoundToggle player={player} />
      </View>
    </>
  );
}
