import EyeOff from 'lucide-react-native/icons/eye-off';
import { Pressable } from 'react-native';

import { IconBadge, Text } from '@/components/ui';

interface MediaCoverProps {
  /** That of the covered media, so that revealing it moves nothing. */
  aspectRatio: number;
  onReveal: () => void;
}

/** Takes the place of a post's media in discreet mode, so that nothing loads or plays. */
export function MediaCover({ aspectRatio, onReveal }: MediaCoverProps) {
  return (
    <Pressable
      role="button"
      onPress={onReveal}
      style={{ aspectRatio }}
      className="w-full items-center justify-center gap-2.5 rounded-media bg-surface-muted active:opacity-70"
    >
      <IconBadge icon={EyeOff} tone="surface" size={56} />
      <Text variant="smallStrong" color="foreground-muted">
        Tap to show
      </Text>
    </Pressable>
  );
}
