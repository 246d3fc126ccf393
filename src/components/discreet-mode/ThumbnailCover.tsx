import EyeOff from 'lucide-react-native/icons/eye-off';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { useIsMediaCovered } from '@/stores/discreet-mode.store';

/** Renders a post's thumbnail, or an icon in its place while discreet mode covers it. */
export function ThumbnailCover({ postId, children }: PropsWithChildren<{ postId: string }>) {
  const isCovered = useIsMediaCovered(postId);
  if (!isCovered) return children;

  return (
    <View className="flex-1 items-center justify-center">
      <Icon icon={EyeOff} color="foreground-muted" />
    </View>
  );
}
