import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { Person } from '@/dtos';
import { useRelationship } from '@/queries/people/use-relationship';

/** Accepts or declines the buddy request of `requester`, below the text of its notification. */
export function BuddyRequestActions({ requester }: { requester: Person }) {
  const { addBuddy, removeBuddy } = useRelationship(requester);

  return (
    <View className="flex-row flex-wrap gap-2 pb-3 pl-[70px] pr-3">
      <Button compact label="Accept" className="grow" onPress={addBuddy} />
      <Button compact label="Decline" variant="outline" className="grow" onPress={removeBuddy} />
    </View>
  );
}
