import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { HelloButton } from '@/components/chat/HelloButton';
import { BuddyButton } from '@/components/people/BuddyButton';
import { FollowButton } from '@/components/people/FollowButton';
import { IconButton } from '@/components/ui';
import type { Profile } from '@/dtos';
import { useProfileOptions } from '@/hooks/people/use-profile-options';
import { showActionSheet } from '@/stores/action-sheet.store';

import { ProfileView } from './ProfileView';

/** Another member's or a brand's profile, with the follow and buddy controls and the options menu. */
export function MemberProfile({ profile, onRefresh }: { profile: Profile; onRefresh: () => void }) {
  const { user, relationship } = profile;
  const options = useProfileOptions(profile);
  const showsBuddyButton = user.role !== 'brand' || relationship.buddy !== 'none';

  return (
    <ProfileView
      profile={profile}
      onRefresh={onRefresh}
      coverActions={
        <IconButton
          icon={Ellipsis}
          label="Profile options"
          variant="overlay"
          onPress={() => showActionSheet({ title: user.displayName, actions: options })}
        />
      }
      primaryButton={<FollowButton person={profile} className="grow" />}
      secondaryButtons={
        <>
          {showsBuddyButton && <BuddyButton person={profile} className="grow" />}
          <HelloButton person={profile} className="grow" />
        </>
      }
    />
  );
}
