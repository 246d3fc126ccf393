import { onlineManager } from '@tanstack/react-query';

import { showToast } from '@/stores/toast.store';

/** Confirms that a share or a reply for `destination` is in the outbox, without claiming that it has arrived. */
export function showQueuedToast(destination: string): void {
  const message = onlineManager.isOnline()
    ? `On its way to ${destination}`
    : `We’ll send it to ${destination} when you’re back online`;
  showToast(message, { tone: 'success' });
}
