import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Notification, NotificationTopic } from '@/dtos';
import { pagedQueryOptions, updateCachedItems } from '@/queries/paged';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '@/services/notification.service';

import { notificationKeys } from './notification-keys';

const UNREAD_POLL_INTERVAL_MS = 30_000;

/** Loads the notifications of `topic`, or all of them, which stay readable offline. */
export function useNotifications(topic: NotificationTopic | undefined) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: notificationKeys.list(topic),
      fetchPage: (cursor, signal) => listNotifications(topic, cursor, signal),
      isPersisted: topic === undefined,
    }),
    // The list must hold whatever the badge has just counted.
    staleTime: 0,
  });
}

/** Returns the number of unread notifications, and polls it while `isPolling`. */
export function useUnreadNotificationCount({ isPolling }: { isPolling: boolean }): number {
  const { data } = useQuery({
    queryKey: notificationKeys.unread,
    queryFn: ({ signal }) => countUnreadNotifications(signal),
    enabled: isPolling,
    staleTime: 0,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

/** Marks the notifications up to a sequence number as read. After a failure they just stay unread. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (throughSequenceNumber: number) => markNotificationsRead(throughSequenceNumber),
    onSuccess: async (unread, throughSequenceNumber) => {
      updateCachedItems<Notification>(queryClient, notificationKeys.lists, (notification) =>
        notification.sequenceNumber <= throughSequenceNumber ? { ...notification, read: true } : notification,
      );
      await queryClient.cancelQueries({ queryKey: notificationKeys.unread });
      queryClient.setQueryData(notificationKeys.unread, unread);
    },
  });
}
