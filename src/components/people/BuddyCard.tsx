import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';

import { Button, IconButton } from '@/components/ui';
import type { Person } from '@/dtos';
import { confirmBuddyRemoval } from '@/hooks/people/confirm-buddy-removal';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRelationship } from '@/queries/people/use-relationship';

import { PersonCard } from './PersonCard';

/** A buddy or an open request, with the controls to accept, decline, cancel or remove. */
export function BuddyCard({ person }: { person: Person }) {
  const { user, relationship } = person;
  const navigation = useAppNavigation();
  const { addBuddy, removeBuddy } = useRelationship(person);
  const cardProps = {
    user,
    onPress: () => navigation.push('Profile', { handle: user.handle }),
  };

  switch (relationship.buddy) {
    case 'incoming':
      return (
        <PersonCard {...cardProps}>
          <Button compact label="Accept" className="flex-1" onPress={addBuddy} />
          <Button compact label="Decline" variant="outline" className="flex-1" onPress={removeBuddy} />
        </PersonCard>
      );
    case 'outgoing':
      return (
        <PersonCard
          {...cardProps}
          trailing={<Button compact label="Cancel" variant="outline" onPress={removeBuddy} />}
        />
      );
    default:
      return (
        <PersonCard
          {...cardProps}
          trailing={
            <IconButton
              icon={UserRoundMinus}
              variant="plain"
              color="foreground-muted"
              label={`Remove ${user.displayName}`}
              onPress={() => void confirmBuddyRemoval(user, removeBuddy)}
            />
          }
        />
      );
  }
}
