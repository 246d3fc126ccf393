import { NotificationSettingsScreen } from '@/screens/notification/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/notification/NotificationsScreen';

/** The routes of notifications and their settings. */
export const notificationRoutes = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'settings/notifications' },
};
