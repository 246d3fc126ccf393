import type { StaticScreenProps } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';

import { QueryView, Screen, ScreenHeader } from '@/components/containers';
import { MemberProfile } from '@/components/profile/MemberProfile';
import { OwnProfile } from '@/components/profile/OwnProfile';
import { ProfileSkeleton } from '@/components/skeleton/ProfileSkeleton';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProfile } from '@/queries/people/use-people';
import { isNotFoundError } from '@/services/api-error';
import { useMe } from '@/stores/session.store';

function MemberProfileLoader({ handle }: { handle: string }) {
  const navigation = useAppNavigation();
  const query = useProfile(handle);
  const notFound = {
    icon: UserRoundX,
    title: 'This profile isn’t available',
    message: 'The handle may have changed, or the account is gone.',
    action: { label: 'Go back', onPress: () => navigation.goBack() },
  };

  if (query.data && !isNotFoundError(query.error))
    return <MemberProfile key={handle} profile={query.data} onRefresh={() => void query.refetch()} />;
  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <QueryView query={query} skeleton={<ProfileSkeleton />} notFound={notFound}>
        {() => <EmptyState {...notFound} />}
      </QueryView>
    </Screen>
  );
}

/** A member's or a brand's profile, opened by handle. */
export function ProfileScreen({ route }: StaticScreenProps<{ handle: string }>) {
  const handle = route.params.handle.toLowerCase();
  // Kept from the first render, so that the own profile stays open when its handle is edited.
  const [ownHandle] = useState(useMe().handle);
  return handle === ownHandle ? <OwnProfile /> : <MemberProfileLoader handle={handle} />;
}
