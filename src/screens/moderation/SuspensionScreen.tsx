import { useQueryClient } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { NoticeDetails } from '@/components/moderation/NoticeDetails';
import { RulesRow } from '@/components/moderation/RulesRow';
import { AccountDataRows } from '@/components/privacy/AccountDataRows';
import { SignOutSection } from '@/components/settings/SignOutSection';
import { NoticeSkeleton } from '@/components/skeleton/NoticeSkeleton';
import { ListRow, Notice, RowGroup, Wordmark } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSuspension } from '@/queries/moderation/use-notices';

/** Replaces the app for a suspended account. Reloading the profile ends it once the suspension is lifted. */
export function SuspensionScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const query = useSuspension();
  const reloadAccount = () => queryClient.invalidateQueries();

  return (
    <ScrollScreen
      header={
        <ScreenHeader variant="large">
          <Wordmark />
        </ScreenHeader>
      }
      onRefresh={reloadAccount}
    >
      <QueryView
        query={query}
        skeleton={<NoticeSkeleton />}
        notFound={{
          icon: ShieldCheck,
          title: 'Your suspension has ended',
          message: 'Everything is where you left it.',
          action: { label: 'Back to Sepal', onPress: () => void reloadAccount() },
        }}
      >
        {(notice) => (
          <>
            <NoticeDetails notice={notice} />
            <Notice message="While you’re suspended, you can’t use Sepal, and members can’t see your profile or posts." />
          </>
        )}
      </QueryView>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title="Account status"
          onPress={() => navigation.navigate('AccountStatus')}
        />
        <RulesRow />
        <ListRow icon={LifeBuoy} title="Contact" onPress={() => navigation.navigate('Contact')} />
      </RowGroup>
      <RowGroup title="Your data">
        <AccountDataRows />
      </RowGroup>
      <SignOutSection />
    </ScrollScreen>
  );
}
