import Ban from 'lucide-react-native/icons/ban';

import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { flattenPages } from '@/queries/paged';
import { useBlockedMembers } from '@/queries/people/use-blocked-members';

/** Leads to the blocked members, and shows their count once there are any. */
export function BlockedMembersRow() {
  const navigation = useAppNavigation();
  const { data, hasNextPage } = useBlockedMembers();
  const loadedCount = flattenPages(data).length;
  const countLabel = hasNextPage ? `${loadedCount}+` : `${loadedCount}`;

  return (
    <ListRow
      icon={Ban}
      title="Blocked members"
      value={loadedCount > 0 ? countLabel : undefined}
      onPress={() => navigation.navigate('BlockedMembers')}
    />
  );
}
