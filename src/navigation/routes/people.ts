import { InvitationScreen } from '@/screens/invite/InvitationScreen';
import { MyCodeScreen } from '@/screens/invite/MyCodeScreen';
import { PasteCodeScreen } from '@/screens/invite/PasteCodeScreen';
import { ScannerScreen } from '@/screens/invite/ScannerScreen';
import { BlockedMembersScreen } from '@/screens/people/BlockedMembersScreen';
import { BuddiesScreen } from '@/screens/people/BuddiesScreen';
import { FindCreatorsScreen } from '@/screens/people/FindCreatorsScreen';
import { FindPeopleScreen } from '@/screens/people/FindPeopleScreen';
import { FollowsScreen } from '@/screens/people/FollowsScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';

import { modalOptions } from '../screen-options';

/** The routes for finding members and connecting with them. Invite links go through `PendingInviteOpener`. */
export const peopleRoutes = {
  FindPeople: { screen: FindPeopleScreen, linking: 'find-people' },
  FindCreators: { screen: FindCreatorsScreen, linking: 'find-creators' },
  Follows: { screen: FollowsScreen },
  Buddies: { screen: BuddiesScreen, linking: 'buddies' },
  BlockedMembers: { screen: BlockedMembersScreen, linking: 'settings/blocked' },
  EditProfile: { screen: EditProfileScreen, linking: 'edit-profile', options: modalOptions },
  MyCode: { screen: MyCodeScreen, linking: 'my-code' },
  Scanner: { screen: ScannerScreen, linking: 'scan' },
  PasteCode: { screen: PasteCodeScreen },
  Invitation: { screen: InvitationScreen },
};
