import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import { BlockedMembersRow } from '@/components/privacy/BlockedMembersRow';
import { ListRow, RowGroup, SwitchRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';
import { useMe } from '@/stores/session.store';

/** Leads to the consents and the blocked members, and holds the two opt-outs. */
export function PrivacySection() {
  const navigation = useAppNavigation();
  const me = useMe();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const { hiddenFromSuggestions, hiddenFromLeaderboard } = isPending ? { ...me, ...variables } : me;

  return (
    <RowGroup title="Privacy">
      <ListRow
        icon={ShieldCheck}
        title="Consents and privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <BlockedMembersRow />
      <SwitchRow
        icon={UserRoundSearch}
        title="Suggest me to others"
        value={!hiddenFromSuggestions}
        disabled={isPending}
        onChange={(isShown) => updateProfile({ hiddenFromSuggestions: !isShown })}
      />
      <SwitchRow
        icon={Trophy}
        title="Show me on the leaderboard"
        value={!hiddenFromLeaderboard}
        disabled={isPending}
        onChange={(isShown) => updateProfile({ hiddenFromLeaderboard: !isShown })}
      />
    </RowGroup>
  );
}
