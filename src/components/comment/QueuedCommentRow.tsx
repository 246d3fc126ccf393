import { View } from 'react-native';

import { OutboxStatusTag } from '@/components/outbox/OutboxStatusTag';
import { Button, Text } from '@/components/ui';
import { useDiscardOutboxItem } from '@/hooks/outbox/use-discard-outbox-item';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { useMe } from '@/stores/session.store';

import { CommentLayout } from './CommentLayout';

/** An own comment that is still in the outbox. */
export function QueuedCommentRow({ item }: { item: OutboxItem<'comment'> }) {
  const me = useMe();
  const outbox = useOutbox();
  const discardItem = useDiscardOutboxItem();

  return (
    <CommentLayout author={me} text={item.payload.text} createdAt={item.createdAt}>
      {item.errorMessage && (
        <Text role="alert" variant="small" color="danger" className="pt-1">
          {item.errorMessage}
        </Text>
      )}
      <View className="min-h-[38px] flex-row flex-wrap items-center gap-x-4">
        <OutboxStatusTag status={item.status} />
        {item.status === 'failed' && (
          <Button compact variant="text" label="Retry" onPress={() => outbox.retry(item.id)} />
        )}
        {item.status !== 'sending' && (
          <Button compact variant="text" label="Discard" onPress={() => discardItem(item)} />
        )}
      </View>
    </CommentLayout>
  );
}
