import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Button, Tag, Text } from '@/components/ui';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { useMe } from '@/stores/session.store';

import { CommentLayout } from './CommentLayout';

const STATUS_TAGS = {
  waiting: { label: 'Waiting', tone: 'accent', icon: Clock },
  sending: { label: 'Sending', tone: 'muted', icon: Clock },
  failed: { label: 'Not sent', tone: 'danger', icon: CircleAlert },
} as const;

/** An own comment that is still in the outbox. */
export function QueuedCommentRow({ item }: { item: OutboxItem<'comment'> }) {
  const me = useMe();
  const outbox = useOutbox();

  const confirmDiscard = () =>
    runConfirmedAction({
      title: 'Discard this comment?',
      message: 'It won’t be sent.',
      confirmLabel: 'Discard comment',
      successMessage: 'Comment discarded',
      action: () => outbox.discard(item.id),
    });

  return (
    <CommentLayout author={me} text={item.payload.text} createdAt={item.createdAt}>
      {item.errorMessage && (
        <Text role="alert" variant="small" color="danger" className="pt-1">
          {item.errorMessage}
        </Text>
      )}
      <View className="min-h-[38px] flex-row flex-wrap items-center">
        <View>
          <Tag {...STATUS_TAGS[item.status]} />
        </View>
        {item.status === 'failed' && (
          <Button compact variant="text" label="Retry" onPress={() => outbox.retry(item.id)} />
        )}
        {item.status !== 'sending' && (
          <Button compact variant="text" label="Discard" onPress={confirmDiscard} />
        )}
      </View>
    </CommentLayout>
  );
}
