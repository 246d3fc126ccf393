import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

/** Leads to the profile editor and to changing the address and the password. */
export function AccountSection() {
  const navigation = useAppNavigation();
  const { email, emailVerified, pendingEmail, hasPassword } = useMe();
  const needsVerification = Boolean(pendingEmail ?? (email && !emailVerified));

  return (
    <RowGroup title="Account">
      <ListRow
        icon={UserRoundPen}
        title="Edit profile"
        subtitle="Name, photos and bio"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon={Mail}
        title="Email"
        subtitle={email ?? 'Add an address'}
        value={emailVerified ? 'Verified' : undefined}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      {needsVerification && (
        <ListRow
          icon={MailCheck}
          title={pendingEmail ? 'Verify your new email' : 'Verify your email'}
          subtitle={pendingEmail ?? 'So you can reset your password'}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      )}
      {!!email && (
        <ListRow
          icon={KeyRound}
          title={hasPassword ? 'Change password' : 'Set a password'}
          subtitle="For email sign-in"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
    </RowGroup>
  );
}
