import { Button } from '@/components/ui';
import type { Person } from '@/dtos';
import { confirmBuddyRemoval } from '@/hooks/people/confirm-buddy-removal';
import { useRelationship } from '@/queries/people/use-relationship';

/** Sends, cancels or accepts a buddy request, or ends the relation after a confirmation. */
export function BuddyButton({ person, className }: { person: Person; className?: string }) {
  const { addBuddy, removeBuddy } = useRelationship(person);

  const propsByState = {
    none: { label: 'Add buddy', variant: 'outline', onPress: addBuddy },
    outgoing: { label: 'Requested', variant: 'soft', onPress: removeBuddy },
    incoming: { label: 'Accept buddy', variant: 'accent', onPress: addBuddy },
    accepted: {
      label: 'Buddies',
      variant: 'soft',
      onPress: () => void confirmBuddyRemoval(person.user, removeBuddy),
    },
  } as const;

  return <Button compact className={className} {...propsByState[person.relationship.buddy]} />;
}
