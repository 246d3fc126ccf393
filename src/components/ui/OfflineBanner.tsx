import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatItemCount } from '@/outbox/describe-items';
import type { OutboxItem } from '@/outbox/registry';
import { useAllOutboxItems, useIsOutboxDelayed } from '@/outbox/use-outbox';

import { Notice } from './Notice';

interface OfflineBannerProps {
  /** Shown while nothing is waiting to be sent. */
  message?: string;
  className?: string;
}

function describeWaitingItems(items: OutboxItem[]): string {
  return `${formatItemCount(items)} ${items.length === 1 ? 'is' : 'are'} waiting.`;
}

/** Tells a signed-in member that the phone is offline or a queued write is delayed or has failed, and opens the outbox. */
export function OfflineBanner({ message = 'Showing what’s saved.', className }: OfflineBannerProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const items = useAllOutboxItems();
  const isDelayed = useIsOutboxDelayed();
  const failedItems = items.filter((item) => item.status === 'failed');
  const action =
    items.length > 0 ? { label: 'View', onPress: () => navigation.navigate('Outbox') } : undefined;

  if (!isOnline) {
    return (
      <Notice
        tone="accent"
        icon={CloudOff}
        title="You’re offline."
        message={items.length > 0 ? describeWaitingItems(items) : message}
        action={action}
        className={className}
      />
    );
  }
  if (isDelayed) {
    return (
      <Notice
        tone="accent"
        icon={CloudAlert}
        title="Sending is delayed."
        message={describeWaitingItems(items.filter((item) => item.status !== 'failed'))}
        action={action}
        className={className}
      />
    );
  }
  if (failedItems.length === 0) return null;
  return (
    <Notice
      tone="danger"
      message={`${formatItemCount(failedItems)} couldn’t be sent.`}
      action={action}
      className={className}
    />
  );
}
