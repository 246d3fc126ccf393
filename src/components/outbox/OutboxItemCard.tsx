import { View } from 'react-native';

import { Button, Card, IconBadge, ProgressBar, Text } from '@/components/ui';
import { useDiscardOutboxItem } from '@/hooks/outbox/use-discard-outbox-item';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeItem } from '@/outbox/describe-items';
import type { OutboxItem } from '@/outbox/registry';
import { useOutbox } from '@/outbox/use-outbox';
import { capitalise } from '@/utils/capitalise';
import { formatRelativeTime } from '@/utils/format';

import { OUTBOX_ICONS } from './outbox-icons';
import { OutboxStatusTag } from './OutboxStatusTag';

/** An unsent item with its status, and buttons to retry and discard it. */
export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const outbox = useOutbox();
  const discardItem = useDiscardOutboxItem();
  const isOnline = useIsOnline();
  const { noun, summary } = describeItem(item);
  const canRetry = item.status === 'failed' || (item.status === 'waiting' && isOnline);

  return (
    <Card role="group" aria-label={`Unsent ${noun}`} className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconBadge icon={OUTBOX_ICONS[item.kind]} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View className="shrink">
            <Text variant="bodyStrong">{capitalise(noun)}</Text>
            <Text variant="caption" color="foreground-muted">
              {formatRelativeTime(item.createdAt)}
            </Text>
          </View>
          <OutboxStatusTag status={item.status} />
        </View>
      </View>
      {!!summary && <Text numberOfLines={3}>{summary}</Text>}
      {item.progress !== undefined && <ProgressBar progress={item.progress} label="Upload progress" />}
      {!!item.delayMessage && (
        <Text variant="small" color="foreground-muted">
          {item.delayMessage}
        </Text>
      )}
      {!!item.errorMessage && (
        <Text variant="small" color="danger">
          {item.errorMessage}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label="Discard" variant="outline" compact onPress={() => discardItem(item)} />
        {canRetry && <Button label="Retry" compact onPress={() => outbox.retry(item.id)} />}
      </View>
    </Card>
  );
}
