import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { OutboxStatusTag } from '@/components/outbox/OutboxStatusTag';
import { Button, Text } from '@/components/ui';
import { createCopyAction } from '@/hooks/common-sheet-actions';
import { useDiscardOutboxItem } from '@/hooks/outbox/use-discard-outbox-item';
import { describeItem } from '@/outbox/describe-items';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { showActionSheet } from '@/stores/action-sheet.store';

import { TextBubble } from './TextBubble';

/** An own message or share that is still in the outbox. */
export function QueuedMessage({ item }: { item: OutboxItem }) {
  const outbox = useOutbox();
  const discardItem = useDiscardOutboxItem();
  const { summary: text = '' } = describeItem(item);
  const discardAction = { label: 'Discard', onPress: () => discardItem(item) };

  const showOptions = () =>
    showActionSheet({
      title: 'Not sent yet',
      actions: [createCopyAction(text), { ...discardAction, icon: Trash, destructive: true }],
    });

  return (
    <View className="items-end gap-1 pb-1.5 pl-14">
      <TextBubble isOwn text={text} onLongPress={showOptions} />
      <View className="flex-row flex-wrap items-center justify-end gap-x-4">
        {item.status === 'failed' && (
          <>
            <Button compact variant="text" {...discardAction} />
            <Button compact variant="text" label="Retry" onPress={() => outbox.retry(item.id)} />
          </>
        )}
        <OutboxStatusTag status={item.status} />
      </View>
      {!!item.errorMessage && (
        <Text role="alert" variant="small" color="danger" className="text-right">
          {item.errorMessage}
        </Text>
      )}
    </View>
  );
}
