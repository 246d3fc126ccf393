import { describeItem } from '@/outbox/describe-items';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { showErrorToast } from '@/services/error-toast';
import { confirm } from '@/stores/dialog.store';

/** Returns a function that discards an unsent item once the member has confirmed it. */
export function useDiscardOutboxItem(): (item: OutboxItem) => Promise<void> {
  const outbox = useOutbox();

  return async (item) => {
    const isConfirmed = await confirm({
      title: `Discard this ${describeItem(item).noun}?`,
      message: 'It won’t be sent, and you can’t get it back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (isConfirmed) await outbox.discard(item.id).catch(showErrorToast);
  };
}
