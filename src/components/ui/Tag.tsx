import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { toneStyles, type Tone } from './tones';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  className?: string;
}

/** A small static label, such as "Waiting" or "Ad", that is only as wide as its text. */
export function Tag({ label, icon, tone = 'primary', className }: TagProps) {
  const { containerClass, contentColor } = toneStyles[tone];
  return (
    <View className={mergeClasses('max-w-full items-start', className)}>
      <View
        className={mergeClasses(
          'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
          containerClass,
        )}
      >
        {icon && <Icon icon={icon} size={13} color={contentColor} />}
        <Text variant="caption" color={contentColor} numberOfLines={1} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
