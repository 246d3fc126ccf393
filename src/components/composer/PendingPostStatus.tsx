import { View } from 'react-native';

import { OutboxStatusTag } from '@/components/outbox/OutboxStatusTag';
import { ProgressBar, Text } from '@/components/ui';
import type { OutboxItem } from '@/outbox/registry';

/** The upload progress of a pending post, its "Waiting" badge, or the reason for its failure. */
export function PendingPostStatus({ item }: { item: OutboxItem<'post'> }) {
  const { status, progress = 0, errorMessage, payload } = item;

  if (status === 'failed') {
    return (
      <Text role="alert" variant="small" color="danger">
        <Text variant="smallStrong" color="danger">
          Not shared.
        </Text>{' '}
        {errorMessage}
      </Text>
    );
  }

  if (status === 'waiting') {
    return (
      <View className="flex-row">
        <OutboxStatusTag status={status} />
      </View>
    );
  }

  const mediaCount = payload.media.length;
  const mediaNumber = Math.min(Math.floor(progress * mediaCount) + 1, mediaCount);
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-2">
        <Text variant="smallStrong" className="shrink">
          Uploading {mediaNumber} of {mediaCount}
        </Text>
        <Text variant="small">{Math.floor(progress * 100)}%</Text>
      </View>
      <ProgressBar progress={progress} label="Upload progress" />
    </View>
  );
}
