import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionStateProps extends Omit<EmptyStateProps, 'action' | 'badgeIcon'> {
  onOpenSettings: () => void;
}

/** Explains why a denied permission is needed and links to the system settings. */
export function PermissionState({ onOpenSettings, ...props }: PermissionStateProps) {
  return (
    <EmptyState
      badgeIcon={Lock}
      action={{ label: 'Open Settings', icon: Settings, onPress: onOpenSettings }}
      {...props}
    />
  );
}
