import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { StoryVideoView } from '@/components/story/StoryVideoView';
import { RemoteImage } from '@/components/ui';
import type { Media, UserSummary } from '@/dtos';
import { useMutedVideoPlayer } from '@/hooks/media/use-muted-video-player';
import { resolveApiUrl } from '@/services/api-url';
import type { StoryLayout } from '@/utils/story/story-layout';

import type { MediaStatus } from './viewer-state';

const MEDIA_STATUS_BY_PLAYER_STATUS: Record<VideoPlayerStatus, MediaStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'error',
};

interface StoryMediaProps {
  media: Media;
  layout: StoryLayout;
  onStatusChange: (status: MediaStatus) => void;
}

/** A story's photo, or the poster of its video, in the story's frame. */
export function StoryImage({
  media,
  author,
  layout,
  onStatusChange,
}: StoryMediaProps & { author: UserSummary }) {
  const imageProps = { contentFit: layout.contentFit, className: 'h-full w-full bg-transparent' };
  return (
    <View
      accessible
      role="img"
      aria-label={media.altText || `Story by ${author.displayName}`}
      className="absolute"
      style={layout.frame}
    >
      {media.type === 'image' ? (
        <RemoteImage
          {...imageProps}
          url={media.url}
          onLoad={() => onStatusChange('ready')}
          onError={() => onStatusChange('error')}
        />
      ) : (
        media.thumbnailUrl && <RemoteImage {...imageProps} url={media.thumbnailUrl} />
      )}
    </View>
  );
}

function rewindVideo(player: VideoPlayer) {
  player.currentTime = 0;
}

interface StoryVideoProps extends StoryMediaProps {
  /** The video buffers at its start while this is false. */
  isShown: boolean;
  isPaused: boolean;
  onEnd: () => void;
}

/** Plays a story's video once, muted. */
export function StoryVideo({ media, layout, isShown, isPaused, onStatusChange, onEnd }: StoryVideoProps) {
  // A refetch signs media.url anew; following it would restart the video.
  const [uri] = useState(() => resolveApiUrl(media.url));
  const player = useMutedVideoPlayer(uri, { loop: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEventListener(player, 'playToEnd', () => isShown && onEnd());
  useEffect(() => onStatusChange(MEDIA_STATUS_BY_PLAYER_STATUS[status]), [status, onStatusChange]);
  useEffect(() => {
    if (!isShown) rewindVideo(player);
  }, [player, isShown]);

  return <StoryVideoView player={player} layout={layout} isPlaying={isShown && !isPaused} />;
}
