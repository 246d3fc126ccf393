import type { StaticScreenProps } from '@react-navigation/native';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { NoticeDetails } from '@/components/moderation/NoticeDetails';
import { RulesRow } from '@/components/moderation/RulesRow';
import { NoticeSkeleton } from '@/components/skeleton/NoticeSkeleton';
import { RowGroup } from '@/components/ui';
import { useNotice } from '@/queries/moderation/use-notices';

/** One decision about the member, with its appeal. */
export function ModerationNoticeScreen({ route }: StaticScreenProps<{ noticeId: string }>) {
  const query = useNotice(route.params.noticeId);
  return (
    <ScrollScreen header={<ScreenHeader title="From the moderators" />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<NoticeSkeleton />}>
        {(notice) => (
          <>
            <NoticeDetails key={notice.id} notice={notice} />
            <RowGroup>
              <RulesRow />
            </RowGroup>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
