import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

/** Leads to the account's status, to applying for a role and, for moderators, to the queue. */
export function CommunitySection() {
  const { role } = useMe();
  const navigation = useAppNavigation();
  return (
    <RowGroup title="Community">
      {role === 'moderator' && (
        <ListRow
          icon={Flag}
          title="Moderation queue"
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
      <ListRow
        icon={ShieldCheck}
        title="Account status"
        onPress={() => navigation.navigate('AccountStatus')}
      />
      {role === 'member' && (
        <ListRow
          icon={BadgeCheck}
          title="Become an author or brand"
          onPress={() => navigation.navigate('RoleApplication')}
        />
      )}
    </RowGroup>
  );
}
