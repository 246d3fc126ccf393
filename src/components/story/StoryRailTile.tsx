import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui';
import type { ColorToken } from '@/theme';

/** The diameter of a rail avatar in px. */
export const RAIL_AVATAR_SIZE = 64;

interface StoryRailTileProps {
  caption: string;
  captionColor?: ColorToken;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** One circle of the rail with its caption. */
export function StoryRailTile({
  caption,
  captionColor = 'foreground-muted',
  label,
  onPress,
  children,
}: StoryRailTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-[76px] items-center gap-1 active:opacity-70"
    >
      {children}
      <Text
        variant="caption"
        color={captionColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="px-0.5"
      >
        {caption}
      </Text>
    </Pressable>
  );
}
