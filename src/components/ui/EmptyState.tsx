import type { LucideIcon } from 'lucide-react-native';
import Sprout from 'lucide-react-native/icons/sprout';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** Below this window height, the full padding would push the action under the tab bar. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export interface EmptyStateProps {
  icon: LucideIcon;
  /** The small icon on the illustration's edge. */
  badgeIcon?: LucideIcon;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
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
  className,
}: EmptyStateProps) {
  const paddingClass = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 'px-4 py-5' : 'px-6 py-14';

  return (
    <View className={mergeClasses('grow items-center justify-center', paddingClass, className)}>
      <View className="mb-5 h-[132px] w-[132px] items-center justify-center rounded-full bg-primary-soft">
        <Icon icon={icon} size={54} color="primary" />
        <IconBadge
          icon={badgeIcon}
          tone="accent"
          size={48}
          className="absolute -right-2 -top-0.5 border-4 border-background"
        />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="foreground-muted" className="mb-4 mt-2.5 max-w-[310px] text-center">
        {message}
      </Text>
      {action && <Button className="min-w-36" {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}
