import type { LucideIcon } from 'lucide-react-native';
import Sprout from 'lucide-react-native/icons/sprout';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** Below this window height, the regular size would push the action under the tab bar. */
const MIN_TALL_WINDOW_HEIGHT = 740;

const REGULAR_SIZES = {
  paddingClass: 'px-6 py-14',
  circleClass: 'mb-5 size-[132px]',
  iconSize: 54,
  badgeSize: 48,
};
const COMPACT_SIZES = { paddingClass: 'p-4', circleClass: 'mb-3 size-[84px]', iconSize: 36, badgeSize: 38 };

export interface EmptyStateProps {
  icon: LucideIcon;
  /** The small icon on the illustration's edge. */
  badgeIcon?: LucideIcon;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Draws it smaller, for a state that shares its screen with other content. */
  compact?: boolean;
  className?: string;
}

/** An illustration, a reason and a next step, in place of content. */
export function EmptyState({
  icon,
  badgeIcon = Sprout,
  title,
  message,
  action,
  secondaryAction,
  compact,
  className,
}: EmptyStateProps) {
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const { paddingClass, circleClass, iconSize, badgeSize } =
    compact || isWindowShort ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <View className={mergeClasses('grow items-center justify-center', paddingClass, className)}>
      <View className={mergeClasses('items-center justify-center rounded-full bg-primary-soft', circleClass)}>
        <Icon icon={icon} size={iconSize} color="primary" />
        <IconBadge
          icon={badgeIcon}
          tone="accent"
          size={badgeSize}
          className="absolute -top-1 left-[70%] border-4 border-background"
        />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="foreground-muted" className="mb-4 mt-2 max-w-[310px] text-center">
        {message}
      </Text>
      {action && <Button className="min-w-36" {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}
