import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

/** Shows the account's address, with rows to change and to verify it. */
export function AccountSection() {
  const navigation = useAppNavigation();
  const { email, emailVerified, pendingEmail } = useMe();
  const needsVerification = Boolean(pendingEmail ?? (email && !emailVerified));

  return (
    <RowGroup title="Account">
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
    </RowGroup>
  );
}
