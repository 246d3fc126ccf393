import type { NotificationTopic } from '@/dtos';

/** Query keys of notifications and push. `activity` covers the lists and the unread count. */
export const notificationKeys = {
  activity: ['notifications'] as const,
  lists: ['notifications', 'list'] as const,
  list: (topic: NotificationTopic | undefined) => [...notificationKeys.lists, topic ?? 'all'] as const,
  unread: ['notifications', 'unread'] as const,
  settings: ['notification-settings'] as const,
  pushPermission: ['push', 'permission'] as const,
  pushRegistration: ['push', 'registration'] as const,
};
