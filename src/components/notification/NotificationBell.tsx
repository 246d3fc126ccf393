import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUnreadNotificationCount } from '@/queries/notification/use-notifications';

/** Opens the notifications, and shows how many are unread. */
export function NotificationBell() {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount({ isPolling: useIsFocused() });

  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
