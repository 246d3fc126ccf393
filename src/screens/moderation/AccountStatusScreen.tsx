import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { NoticeSummary } from '@/components/moderation/NoticeSummary';
import { Card, EmptyState, Icon } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNotices } from '@/queries/moderation/use-notices';

/** Lists what the moderators have decided about the member. */
export function AccountStatusScreen() {
  const navigation = useAppNavigation();
  const query = useNotices();

  return (
    <Screen>
      <ScreenHeader title="Account status" />
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="You’re in good standing"
            message="If a moderator ever steps in, you’ll see why here, and you can appeal."
            secondaryAction={{
              label: 'Read the community rules',
              onPress: () => navigation.navigate('Legal', { page: 'rules' }),
            }}
          />
        }
        renderItem={({ item }) => (
          <Card
            className="flex-row items-center gap-2"
            onPress={() => navigation.navigate('ModerationNotice', { noticeId: item.id })}
          >
            <NoticeSummary notice={item} />
            <Icon icon={ChevronRight} size={18} color="foreground-muted" />
          </Card>
        )}
      />
    </Screen>
  );
}
