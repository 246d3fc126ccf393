import type { LucideIcon } from 'lucide-react-native';
import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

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
  return (
    <View className={mergeClasses('grow items-center justify-center px-6 py-14', className)}>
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
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}
