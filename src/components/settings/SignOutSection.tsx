import LogOut from 'lucide-react-native/icons/log-out';

import { ListRow, RowGroup } from '@/components/ui';
import { useSignOut } from '@/hooks/use-sign-out';

/** The row that signs out. */
export function SignOutSection() {
  const confirmSignOut = useSignOut();

  return (
    <RowGroup>
      <ListRow icon={LogOut} title="Sign out" destructive trailing={null} onPress={confirmSignOut} />
    </RowGroup>
  );
}
