import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View, type PressableProps } from 'react-native';

import { mergeClasses } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ChipContent {
  label: string;
  icon?: LucideIcon;
  /** The color value of a leading dot, such as an aroma color. */
  dotColor?: string;
}

interface ChipProps extends ChipContent, Omit<PressableProps, 'children' | 'style'> {
  selected?: boolean;
}

/** An outlined pill: a button, or a checkbox when `selected` is given. */
export function Chip({ label, icon, dotColor, selected, role, className, ...props }: ChipProps) {
  const contentColor = selected ? 'on-primary' : 'foreground-muted';
  const defaultRole = selected === undefined ? 'button' : 'checkbox';
  const selectionProps = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Pressable
      role={role ?? defaultRole}
      className={mergeClasses('py-1 active:opacity-70', className)}
      {...selectionProps}
      {...props}
    >
      <View
        className={mergeClasses(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-[15px]',
          selected ? 'border-primary bg-primary' : 'border-border bg-surface',
          props.disabled && 'opacity-45',
        )}
      >
        {dotColor !== undefined && (
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: dotColor }} />
        )}
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="smallStrong" color={contentColor} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
