import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';

import { Button, IconButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareInviteLink } from '@/queries/invite/use-invite';
import { useProfile } from '@/queries/people/use-people';
import { meQueryKey } from '@/queries/use-session-refresh';
import { useMe } from '@/stores/session.store';

import { LevelCard } from './LevelCard';
import { ProfileShortcuts } from './ProfileShortcuts';
import { ProfileView } from './ProfileView';

/** The signed-in member's profile, with its editing, invite and shortcut controls. */
export function OwnProfile({ isTab }: { isTab?: boolean }) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { id, handle = '', displayName, role, avatarUrl, coverUrl, bio, interests, level } = useMe();
  const { data, refetch } = useProfile(handle);
  const { shareInviteLink, isSharing } = useShareInviteLink();
  const user = { id, handle, displayName, role, avatarUrl };

  const refreshProfile = useCallback(() => {
    void refetch({ cancelRefetch: false });
    void queryClient.invalidateQueries({ queryKey: meQueryKey }, { cancelRefetch: false });
  }, [refetch, queryClient]);
  // The tab stays mounted while other screens change its counts and XP.
  useFocusEffect(refreshProfile);

  return (
    <ProfileView
      profile={{ ...data, user, coverUrl, bio, interests, level }}
      isTab={isTab}
      onRefresh={refreshProfile}
      coverActions={
        <>
          <IconButton
            icon={QrCode}
            label="My code"
            variant="overlay"
            onPress={() => navigation.navigate('MyCode')}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            variant="overlay"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      primaryButton={
        <Button
          compact
          label="Edit profile"
          className="grow"
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
      secondaryButtons={
        role === 'brand' ? (
          <Button
            compact
            label="Add product"
            icon={Plus}
            variant="outline"
            className="grow"
            onPress={() => navigation.navigate('NewProduct')}
          />
        ) : (
          <Button
            compact
            label="Invite a buddy"
            variant="outline"
            className="grow"
            loading={isSharing}
            onPress={shareInviteLink}
          />
        )
      }
    >
      {role !== 'brand' && <LevelCard />}
      <ProfileShortcuts />
    </ProfileView>
  );
}
