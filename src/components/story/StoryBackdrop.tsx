import { View } from 'react-native';

import { RemoteImage } from '@/components/ui';

import { StoryGradient } from './StoryGradient';

const BLUR_RADIUS = 36;

/** Fills its parent with a blurred, dimmed copy of the picture at `url`, or with a gradient. */
export function StoryBackdrop({ url }: { url?: string }) {
  if (!url) return <StoryGradient />;
  return (
    <View className="absolute inset-0 overflow-hidden">
      {/* Larger than its parent, since a blur fades at the edges; a disk cache would keep a discarded draft. */}
      <RemoteImage
        url={url}
        blurRadius={BLUR_RADIUS}
        cachePolicy="memory"
        className="absolute -inset-16 bg-picture"
      />
      <View className="absolute inset-0 bg-scrim/40" />
    </View>
  );
}
