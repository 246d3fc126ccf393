import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';

import type { BuddyState, Person } from '@/dtos';
import { createBlockAction, createReportAction } from '@/hooks/common-sheet-actions';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRelationship } from '@/queries/people/use-relationship';
import type { SheetAction } from '@/stores/action-sheet.store';

import { confirmBuddyRemoval } from './confirm-buddy-removal';
import { useBlockMember } from './use-block-member';

/** Returns the entries of the options menu on another member's profile. */
export function useProfileOptions(person: Person): SheetAction[] {
  const { user, relationship } = person;
  const navigation = useAppNavigation();
  const blockMember = useBlockMember(() => navigation.goBack());
  const { removeBuddy } = useRelationship(person);

  const optionsByBuddyState: Record<BuddyState, SheetAction[]> = {
    none: [],
    outgoing: [{ label: 'Cancel buddy request', icon: UserRoundMinus, onPress: removeBuddy }],
    incoming: [{ label: 'Decline buddy request', icon: UserRoundMinus, onPress: removeBuddy }],
    accepted: [
      { label: 'Remove buddy', icon: UserRoundMinus, onPress: () => confirmBuddyRemoval(user, removeBuddy) },
    ],
  };

  return [
    ...optionsByBuddyState[relationship.buddy],
    createReportAction({ kind: 'user', id: user.id, author: user }),
    createBlockAction(user, blockMember),
  ];
}
