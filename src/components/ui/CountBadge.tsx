import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count in an accent circle; renders nothing for zero. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      className={mergeClasses(
        'h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
    >
      <Text variant="caption" color="on-accent" className="font-bold" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** Appends a badge's count to the accessibility label of the control that carries it. */
export function formatBadgeLabel(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} new` : label;
}
