import { View } from 'react-native';

import { useOutboxItems } from '@/outbox/use-outbox';

import { PendingPostCard } from './PendingPostCard';

/** The member's posts that the server has not accepted yet, oldest first. */
export function PendingPosts() {
  const items = useOutboxItems('post');
  if (items.length === 0) return null;

  return (
    <View className="gap-3">
      {items.map((item) => (
        <PendingPostCard key={item.id} item={item} />
      ))}
    </View>
  );
}
