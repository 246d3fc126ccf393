import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RemoteImage, Tag } from '@/components/ui';
import { AutoplayVideo } from '@/components/video/AutoplayVideo';
import { SoundToggle } from '@/components/video/SoundToggle';
import type { Media } from '@/dtos';
import { formatDuration } from '@/utils/format-time';

interface PostCarouselItemProps {
  media: Media;
  isVisible: boolean;
  /** The touch layer over the picture. */
  children: ReactNode;
}

/** One photo or video, cropped to fill the carousel. Under Reduce Motion, a video plays only in full screen. */
export function PostCarouselItem({ media, isVisible, children }: PostCarouselItemProps) {
  const isMotionReduced = useReducedMotion();

  if (media.type === 'image') {
    return (
      <>
        <RemoteImage url={media.url} className="flex-1" />
        {children}
      </>
    );
  }

  return (
    <>
      <AutoplayVideo
        media={media}
        isVisible={isVisible && !isMotionReduced}
        contentFit="cover"
        renderControls={(player) => (
          <View className="absolute bottom-0.5 right-0.5">
            <SoundToggle player={player} />
          </View>
        )}
      >
        {children}
      </AutoplayVideo>
      <View pointerEvents="none" className="absolute left-2.5 top-2.5">
        <Tag tone="overlay" icon={Play} label={formatDuration(media.durationSec ?? 0)} />
      </View>
    </>
  );
}
