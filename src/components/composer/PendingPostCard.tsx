import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { ThumbnailCover } from '@/components/discreet-mode/ThumbnailCover';
import { DraftImage } from '@/components/media/DraftImage';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { usePendingPostActions } from '@/hooks/composer/use-pending-post-actions';
import type { OutboxItem } from '@/outbox/registry';

import { PendingPostStatus } from './PendingPostStatus';

/** One post in the outbox, with its thumbnail, state and actions. */
export function PendingPostCard({ item }: { item: OutboxItem<'post'> }) {
  const { retryPost, editPost, discardPost } = usePendingPostActions(item);
  const { caption, media } = item.payload;
  const hasFailed = item.status === 'failed';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 overflow-hidden rounded-media bg-surface-muted">
          <ThumbnailCover postId={item.id}>{media[0] && <DraftImage media={media[0]} />}</ThumbnailCover>
        </View>
        <View className="flex-1 gap-1">
          <Text numberOfLines={1}>{caption || 'New post'}</Text>
          <PendingPostStatus item={item} />
        </View>
        {!hasFailed && (
          <IconButton icon={X} label="Discard post" compact className="-mx-1.5" onPress={discardPost} />
        )}
      </View>
      {hasFailed && (
        <View className="flex-row flex-wrap gap-2">
          <Button label="Retry" compact className="grow" onPress={retryPost} />
          <Button label="Edit" variant="soft" compact className="grow" onPress={editPost} />
          <Button label="Discard" variant="outline" compact className="grow" onPress={discardPost} />
        </View>
      )}
    </Card>
  );
}
