import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors, type ColorToken } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  filled?: boolean;
  strokeWidth?: number;
}

/** A decorative Lucide icon; the control around it carries the label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'foreground',
  filled,
  strokeWidth = 1.75,
}: IconProps) {
  const hexColor = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={hexColor} fill={filled ? hexColor : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
}
