import { Button } from '@/components/ui';
import type { Person } from '@/dtos';
import { useRelationship } from '@/queries/people/use-relationship';

/** The buttons that accept and decline the buddy request of `requester`. */
export function BuddyRequestActions({ requester }: { requester: Person }) {
  const { addBuddy, removeBuddy } = useRelationship(requester);

  return (
    <>
      <Button compact label="Accept" className="grow" onPress={addBuddy} />
      <Button compact label="Decline" variant="outline" className="grow" onPress={removeBuddy} />
    </>
  );
}
