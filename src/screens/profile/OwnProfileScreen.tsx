import Settings from 'lucide-react-native/icons/settings';

import { Screen, ScreenHeader } from '@/components/containers';
import { MemberPosts } from '@/components/profile/MemberPosts';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { IconButton, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

/** The Profile tab: the signed-in member's posts and the way to Settings. */
export function OwnProfileScreen() {
  const navigation = useAppNavigation();
  const me = useMe();

  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title="Profile"
        actions={
          <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
        }
      />
      <MemberPosts
        userId={me.id}
        header={<ProfileHeader user={me}>{me.bio !== '' && <Text>{me.bio}</Text>}</ProfileHeader>}
      />
    </Screen>
  );
}
