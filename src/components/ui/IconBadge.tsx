import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Icon } from './Icon';
import { toneStyles, type Tone } from './tones';

const ICON_SIZE_RATIO = 0.46;

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  className?: string;
}

/** An icon in a soft circle. */
export function IconBadge({ icon, tone = 'primary', size = 44, className }: IconBadgeProps) {
  const { containerClass, contentColor } = toneStyles[tone];
  return (
    <View
      className={mergeClasses('items-center justify-center rounded-full', containerClass, className)}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={contentColor} />
    </View>
  );
}
