import Ban from 'lucide-react-native/icons/ban';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Leads to the profile editor and the blocked members. */
export function PeopleSection() {
  const navigation = useAppNavigation();

  return (
    <RowGroup title="You and others">
      <ListRow icon={UserRoundPen} title="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
      <ListRow icon={Ban} title="Blocked members" onPress={() => navigation.navigate('BlockedMembers')} />
    </RowGroup>
  );
}
