import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { NotificationTopic } from '@/dtos';
import { useMarkNotificationsRead, useNotifications } from '@/queries/notification/use-notifications';
import { flattenPages } from '@/queries/paged';
import { buildNotificationRows } from '@/utils/notification/notification-rows';

/** Loads the rows of `topic` and marks them as read. What was unread stays under "New" until the screen closes. */
export function useNotificationRows(topic: NotificationTopic | undefined) {
  const query = useNotifications(topic);
  const { mutate: markRead } = useMarkNotificationsRead();
  const notifications = flattenPages(query.data);
  const unreadSequenceNumbers = notifications
    .filter(({ read }) => !read)
    .map(({ sequenceNumber }) => sequenceNumber);

  const [firstNewSequenceNumber, setFirstNewSequenceNumber] = useState(Infinity);
  const firstUnreadSequenceNumber = Math.min(...unreadSequenceNumbers);
  if (firstUnreadSequenceNumber < firstNewSequenceNumber)
    setFirstNewSequenceNumber(firstUnreadSequenceNumber);

  // A filtered list hides other unread rows, so only the whole list marks them.
  const shouldMarkRead = useIsFocused() && topic === undefined && unreadSequenceNumbers.length > 0;
  const lastUnreadSequenceNumber = Math.max(...unreadSequenceNumbers);
  useEffect(() => {
    if (shouldMarkRead) markRead(lastUnreadSequenceNumber);
  }, [shouldMarkRead, lastUnreadSequenceNumber, markRead]);

  return { query, rows: buildNotificationRows(notifications, firstNewSequenceNumber) };
}
