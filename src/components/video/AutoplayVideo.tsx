import { useEvent } from 'expo';
import { VideoView, type VideoPlayer } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RemoteImage, Tag } from '@/components/ui';
import type { Media } from '@/dtos';
import { useMutedVideoPlayer } from '@/hooks/media/use-muted-video-player';
import { useIsScreenActive } from '@/hooks/navigation/use-is-screen-active';
import { resolveApiUrl } from '@/services/api-url';

// The fill hides a poster whose aspect ratio differs from the video's.
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  backgroundColor: 'black',
} as const;

interface PlaybackProps {
  media: Media;
  contentFit: 'cover' | 'contain';
  renderControls: (player: VideoPlayer) => ReactNode;
}

interface AutoplayVideoProps extends PlaybackProps {
  isVisible: boolean;
  /** Receives the touches that the controls do not take. */
  children?: ReactNode;
}

/** Shows a video's poster, and holds a muted player only while the video is visible on an active screen. */
export function AutoplayVideo({ isVisible, children, ...playbackProps }: AutoplayVideoProps) {
  const isScreenActive = useIsScreenActive();
  const { media, contentFit } = playbackProps;

  return (
    <View className="flex-1">
      {media.thumbnailUrl && (
        <RemoteImage url={media.thumbnailUrl} contentFit={contentFit} className="absolute inset-0" />
      )}
      {children}
      {isVisible && isScreenActive && <Playback key={media.key} {...playbackProps} />}
    </View>
  );
}

function Playback({ media, contentFit, renderControls }: PlaybackProps) {
  // A refetch signs media.url anew; following it would restart the video.
  const [url, setUrl] = useState(media.url);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const player = useMutedVideoPlayer(resolveApiUrl(url));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // The signature of a cached post may have expired before its refetch arrived.
  if (status === 'error' && url !== media.url) setUrl(media.url);

  useEffect(() => {
    player.play();
  }, [player]);

  return (
    <>
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <VideoView
          player={player}
          contentFit={contentFit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default SurfaceView ignores opacity and rounded corners.
          surfaceType="textureView"
          onFirstFrameRender={() => setHasFirstFrame(true)}
          style={[VIDEO_STYLE, { opacity: hasFirstFrame ? 1 : 0 }]}
        />
        {status === 'error' && <Tag tone="overlay" icon={VideoOff} label="This video can’t play right now" />}
      </View>
      {renderControls(player)}
    </>
  );
}
