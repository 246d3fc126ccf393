import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View, type PressableProps } from 'react-native';

import { mergeClasses, shadows, type ColorToken } from '@/theme';

import { CountBadge, formatBadgeLabel } from './CountBadge';
import { Icon } from './Icon';
import { toneStyles, type ToneStyle } from './tones';

const variantStyles = {
  muted: { containerClass: 'bg-surface-muted', contentColor: 'foreground' },
  plain: { containerClass: '', contentColor: 'foreground' },
  primary: { containerClass: 'bg-primary', contentColor: 'on-primary' },
  accent: toneStyles.accent,
  surface: toneStyles.surface,
  overlay: toneStyles.overlay,
} satisfies Record<string, ToneStyle>;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantStyles;
  color?: ColorToken;
  filled?: boolean;
  /** An unread count, shown as a badge. */
  count?: number;
  /** Draws a 28 px circle; the touch target stays 44 px. */
  compact?: boolean;
}

/** A round button that shows only an icon. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  color,
  filled,
  count = 0,
  compact,
  className,
  ...props
}: IconButtonProps) {
  const { containerClass, contentColor } = variantStyles[variant];
  return (
    <Pressable
      role="button"
      aria-label={formatBadgeLabel(label, count)}
      onPress={() => onPress()}
      className={mergeClasses('h-11 w-11 items-center justify-center active:opacity-60', className)}
      {...props}
    >
      <View
        className={mergeClasses(
          'items-center justify-center rounded-full',
          compact ? 'h-7 w-7' : 'h-11 w-11',
          containerClass,
          props.disabled && 'opacity-45',
        )}
        style={variant === 'surface' && shadows.floating}
      >
        <Icon icon={icon} size={compact ? 16 : 22} color={color ?? contentColor} filled={filled} />
      </View>
      <CountBadge count={count} className="absolute -right-0.5 -top-0.5" />
    </Pressable>
  );
}
