import type { NotificationSettingsUpdate, NotificationTopic } from '@/dtos';

import { api } from './api';

/** Returns a page of notifications, newest first; of every topic if `topic` is undefined. */
export function listNotifications(topic?: NotificationTopic, cursor?: string, signal?: AbortSignal) {
  return api.get('/notifications', { query: { topic, cursor }, signal });
}

/** Returns the number of unread notifications. */
export function countUnreadNotifications(signal?: AbortSignal) {
  return api.get('/notifications/unread-count', { signal });
}

/** Marks the notifications up to `throughSequenceNumber` as read, and returns how many are still unread. */
export function markNotificationsRead(throughSequenceNumber: number) {
  return api.post('/notifications/read', { body: { throughSequenceNumber } });
}

/** Returns what is pushed to the member. */
export function getNotificationSettings(signal?: AbortSignal) {
  return api.get('/me/notification-settings', { signal });
}

/** Changes the given push settings. */
export function updateNotificationSettings(update: NotificationSettingsUpdate) {
  return api.patch('/me/notification-settings', { body: update });
}
