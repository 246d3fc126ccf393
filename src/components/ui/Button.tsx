import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { mergeClasses } from '@/theme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { toneStyles, type ToneStyle } from './tones';

const variantStyles = {
  primary: { containerClass: 'bg-primary', contentColor: 'on-primary' },
  soft: toneStyles.primary,
  accent: toneStyles.accent,
  outline: { containerClass: 'border border-border bg-surface', contentColor: 'foreground' },
  danger: { containerClass: 'bg-danger', contentColor: 'on-danger' },
  text: { containerClass: 'px-0', contentColor: 'primary' },
  overlay: toneStyles.overlay,
  onPicture: { containerClass: 'bg-on-picture', contentColor: 'ink' },
  onPicturePrimary: { containerClass: 'bg-on-picture-primary', contentColor: 'ink' },
  onPictureOutline: { containerClass: 'border border-on-picture/50', contentColor: 'on-picture' },
  // Apple requires pure black on white for a custom sign-in button.
  provider: { containerClass: 'gap-2.5 bg-on-picture px-2', contentColor: 'scrim' },
} satisfies Record<string, ToneStyle>;

/** A labelled callback that a component renders as a button. */
export interface ButtonAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction, Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  variant?: keyof typeof variantStyles;
  /** A picture with colors of its own, in place of `icon`. */
  logo?: ReactNode;
  /** Draws the button 36 px high; its touch target stays 44 px. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

/** A pill button. */
export function Button({
  label,
  icon,
  logo,
  onPress,
  variant = 'primary',
  compact,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { containerClass, contentColor } = variantStyles[variant];
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={mergeClasses('min-w-11 active:opacity-70', compact && '-my-1 py-1', className)}
      {...props}
    >
      <View
        className={mergeClasses(
          'flex-row items-center justify-center rounded-full',
          compact ? 'min-h-9 gap-1.5 px-4 py-1' : 'min-h-[52px] gap-2 px-5 py-2',
          containerClass,
          disabled && 'opacity-45',
        )}
      >
        {loading && <Spinner aria-hidden color={contentColor} />}
        {icon && !loading && <Icon icon={icon} size={compact ? 16 : 20} color={contentColor} />}
        {logo && !loading && <View aria-hidden>{logo}</View>}
        <Text
          variant={compact ? 'smallStrong' : 'bodyStrong'}
          color={contentColor}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
