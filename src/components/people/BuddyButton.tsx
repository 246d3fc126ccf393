import { Button } from '@/components/ui';
import type { Person } from '@/dtos';
import { useRelationship } from '@/queries/people/use-relationship';
import { confirm } from '@/stores/dialog.store';

/** Sends, cancels or accepts a buddy request, or ends the relation after a confirmation. */
export function BuddyButton({ person, className }: { person: Person; className?: string }) {
  const { addBuddy, removeBuddy } = useRelationship(person);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${person.user.displayName} as a buddy?`,
      message: 'You’ll no longer see each other’s buddies-only posts. We won’t tell them.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) removeBuddy();
  }

  const propsByState = {
    none: { label: 'Add buddy', variant: 'outline', onPress: addBuddy },
    outgoing: { label: 'Requested', variant: 'soft', onPress: removeBuddy },
    incoming: { label: 'Accept buddy', variant: 'accent', onPress: addBuddy },
    accepted: { label: 'Buddies', variant: 'soft', onPress: () => void confirmRemoval() },
  } as const;

  return <Button compact className={className} {...propsByState[person.relationship.buddy]} />;
}
