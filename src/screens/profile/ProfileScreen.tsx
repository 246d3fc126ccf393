import type { StaticScreenProps } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { View } from 'react-native';

import { QueryView, Screen, ScreenHeader } from '@/components/containers';
import { BuddyButton } from '@/components/people/BuddyButton';
import { FollowButton } from '@/components/people/FollowButton';
import { MemberPosts } from '@/components/profile/MemberPosts';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { ProfileSkeleton } from '@/components/skeleton/ProfileSkeleton';
import { usePerson } from '@/queries/people/use-people';
import { useMe } from '@/stores/session.store';

const NOT_FOUND = {
  icon: UserRoundX,
  title: 'This profile isn’t available',
  message: 'The handle may have changed, or the account is gone.',
};

/** A member's profile, opened by handle. */
export function ProfileScreen({ route }: StaticScreenProps<{ handle: string }>) {
  const me = useMe();
  const query = usePerson(route.params.handle);

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <QueryView query={query} skeleton={<ProfileSkeleton />} notFound={NOT_FOUND}>
        {(person) => (
          <MemberPosts
            userId={person.user.id}
            header={
              <ProfileHeader user={person.user}>
                {person.user.id !== me.id && (
                  <View className="flex-row flex-wrap gap-2">
                    <FollowButton person={person} className="grow" />
                    <BuddyButton person={person} className="grow" />
                  </View>
                )}
              </ProfileHeader>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
