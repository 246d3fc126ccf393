import type { Notification } from '@/dtos';

export type NotificationRow =
  | { type: 'heading'; id: string; title: string }
  | { type: 'notification'; id: string; notification: Notification; isNew: boolean };

function isDeclinedRequest({ kind, actors }: Notification): boolean {
  return kind === 'buddyRequest' && actors.every((actor) => actor.relationship.buddy === 'none');
}

function buildSection(title: string, rows: NotificationRow[]): NotificationRow[] {
  return rows.length > 0 ? [{ type: 'heading', id: title, title }, ...rows] : [];
}

/** Sorts `notifications` under "New", from `firstNewSequenceNumber` on, and "Earlier". */
export function buildNotificationRows(
  notifications: Notification[],
  firstNewSequenceNumber: number,
): NotificationRow[] {
  const rows = notifications
    .filter((notification) => !isDeclinedRequest(notification))
    .map((notification) => ({
      type: 'notification' as const,
      id: notification.id,
      notification,
      isNew: notification.sequenceNumber >= firstNewSequenceNumber,
    }));
  const newRows = rows.filter((row) => row.isNew);
  const earlierRows = rows.filter((row) => !row.isNew);
  return [...buildSection('New', newRows), ...buildSection('Earlier', earlierRows)];
}
