import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';

import { ListRow, RowGroup } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/use-sign-out';

/** The rows that sign out on this phone or on every device. */
export function SignOutSection() {
  const confirmSignOut = useSignOut();
  const confirmSignOutEverywhere = useSignOut('everywhere');

  return (
    <RowGroup>
      <ListRow icon={LogOut} title="Sign out" destructive trailing={null} onPress={confirmSignOut} />
      <ListRow
        icon={MonitorSmartphone}
        title="Sign out everywhere"
        destructive
        trailing={null}
        onPress={confirmSignOutEverywhere}
      />
    </RowGroup>
  );
}
