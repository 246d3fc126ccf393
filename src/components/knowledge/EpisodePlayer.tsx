import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Notice } from '@/components/ui';
import { SoundToggle } from '@/components/video/SoundToggle';
import type { Media } from '@/dtos';
import { useMutedVideoPlayer } from '@/hooks/media/use-muted-video-player';
import { resolveApiUrl } from '@/services/api-url';

import { CoverImage } from './CoverImage';

/** An episode's cover with a play symbol. */
export function EpisodePoster({ url }: { url?: string }) {
  return (
    <View className="aspect-video w-full items-center justify-center">
      <CoverImage url={url} className="absolute inset-0" />
      <View className="h-16 w-16 items-center justify-center rounded-full bg-on-picture pl-1">
        <Icon icon={Play} size={26} color="ink" filled />
      </View>
    </View>
  );
}

interface PlaybackProps {
  video: Media;
  onEnd: () => void;
  onError: () => void;
}

function Playback({ video, onEnd, onError }: PlaybackProps) {
  // A refetch signs video.url anew; following it would restart the video.
  const [uri] = useState(() => resolveApiUrl(video.url));
  const player = useMutedVideoPlayer(uri, { loop: false });
  const isFocused = useIsFocused();

  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [player, isFocused]);

  return (
    <View className="aspect-video w-full bg-picture">
      {/* Android's default SurfaceView ignores rounded corners. */}
      <VideoView player={player} surfaceType="textureView" style={{ width: '100%', height: '100%' }} />
      <View className="absolute right-0 top-0">
        <SoundToggle player={player} />
      </View>
    </View>
  );
}

/** Plays an episode, muted at first, with the platform's controls. */
export function EpisodePlayer({ video, posterUrl }: { video: Media; posterUrl?: string }) {
  const [state, setState] = useState<'idle' | 'playing' | 'failed'>('idle');
  return (
    <>
      <View className="overflow-hidden rounded-card">
        {state === 'playing' ? (
          <Playback video={video} onEnd={() => setState('idle')} onError={() => setState('failed')} />
        ) : (
          <Pressable
            role="button"
            aria-label="Play episode"
            className="active:opacity-80"
            onPress={() => setState('playing')}
          >
            <EpisodePoster url={posterUrl} />
          </Pressable>
        )}
      </View>
      {state === 'failed' && (
        <Notice
          tone="danger"
          icon={VideoOff}
          message="The video can’t play right now. Try again, or read the transcript below."
        />
      )}
    </>
  );
}
