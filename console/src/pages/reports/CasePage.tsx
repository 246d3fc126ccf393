import { useQuery } from '@tanstack/react-query';
import { ArrowRight } from 'lucide-react';
import { useParams } from 'react-router';
import { twJoin } from 'tailwind-merge';

import type { CaseDetail, ContentStatus, StaffMemberDetail } from '@/dtos';
import { pluralise } from '@/utils/format';
import { describeHistory, getTargetNoun } from '@/utils/moderation/moderation-text';
import { CaseTags, ReasonTag } from '@console/components/case/CaseSummary';
import { PageFrame } from '@console/components/layout/PageFrame';
import { MemberLink } from '@console/components/member/MemberLink';
import { MemberTags } from '@console/components/member/MemberTags';
import { NoticeList } from '@console/components/member/NoticeList';
import { ButtonLink } from '@console/components/ui/Button';
import { Card, CardColumns } from '@console/components/ui/Card';
import { MediaView } from '@console/components/ui/Pictures';
import { QueryView } from '@console/components/ui/States';
import { Tag, TagRow } from '@console/components/ui/Tag';
import { Hint, Quote, RelativeTime } from '@console/components/ui/Text';
import { useNextCases } from '@console/hooks/use-overview';
import { api } from '@console/services/api';
import { formatDate, formatDateTime } from '@console/utils/format';

import { DecisionCard } from './DecisionCard';

const RECENT_NOTICE_COUNT = 3;

const contentStatusLabels: Record<ContentStatus, string> = {
  visible: 'Visible to members',
  hidden: 'Hidden until you decide',
  removed: 'Removed',
};

function ContentCard({ detail }: { detail: CaseDetail }) {
  const { copies, contentStatus } = detail;
  const statusLabel = contentStatus ? contentStatusLabels[contentStatus] : 'Deleted since';
  return (
    <Card
      title="What was reported"
      trailing={detail.case.target.kind !== 'user' && <Tag label={statusLabel} />}
    >
      {copies.length === 0 && <Hint>The copy of this content has been erased.</Hint>}
      {copies.map((copy) => (
        <div key={copy.id} className="space-y-3">
          {copy.text && <Quote text={copy.text} />}
          <div className={twJoin('grid gap-3 empty:hidden', copy.media.length > 1 && 'grid-cols-2')}>
            {copy.media.map((media) => (
              <MediaView key={media.key} media={media} />
            ))}
          </div>
          <Hint>As it was on {formatDateTime(copy.createdAt)}</Hint>
        </div>
      ))}
    </Card>
  );
}

function ReportsCard({ detail }: { detail: CaseDetail }) {
  return (
    <Card title={pluralise(detail.case.reportCount, 'report')}>
      {detail.reports.map((report) => (
        <div key={report.id} className="space-y-2">
          <div className="flex items-center justify-between gap-3">
            <MemberLink user={report.reporter} />
            <TagRow>
              <ReasonTag reason={report.reason} />
              <RelativeTime timestamp={report.createdAt} />
            </TagRow>
          </div>
          {report.note && <Quote text={report.note} />}
        </div>
      ))}
    </Card>
  );
}

function AuthorCard({ history }: { history?: StaffMemberDetail }) {
  if (!history)
    return (
      <Card title="Author">
        <Hint>This belongs to the editors or to a deleted account.</Hint>
      </Card>
    );
  return (
    <Card title="Author">
      <MemberLink user={history.member.user} />
      <MemberTags member={history.member} />
      <Hint>
        Joined {formatDate(history.member.createdAt)} · {describeHistory(history)}
      </Hint>
      <NoticeList notices={history.notices.slice(0, RECENT_NOTICE_COUNT)} />
      {history.notices.length > RECENT_NOTICE_COUNT && (
        <ButtonLink
          compact
          variant="secondary"
          to={`/members/${history.member.user.id}`}
          label="See the full history"
        />
      )}
    </Card>
  );
}

function NextCaseLink() {
  const nextCase = useNextCases().data?.items[0];
  return nextCase && <ButtonLink to={`/reports/${nextCase.id}`} icon={ArrowRight} label="Next open report" />;
}

/** One case: the content, its reports, the author's history and the decision. */
export function CasePage() {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['case', id],
    queryFn: () => api.get('/staff/cases/{id}', { path: { id } }),
  });
  const moderationCase = query.data?.case;

  return (
    <PageFrame
      parent={{ to: '/reports', label: 'Reports' }}
      title={moderationCase ? `Reported ${getTargetNoun(moderationCase.target.kind)}` : 'Report'}
      subtitle={moderationCase && <CaseTags moderationCase={moderationCase} />}
      actions={moderationCase?.status === 'closed' && <NextCaseLink />}
    >
      <QueryView query={query}>
        {(detail) => (
          <CardColumns
            aside={
              <>
                <DecisionCard detail={detail} />
                <AuthorCard history={detail.authorHistory} />
              </>
            }
          >
            <ContentCard detail={detail} />
            {detail.reports.length > 0 && <ReportsCard detail={detail} />}
          </CardColumns>
        )}
      </QueryView>
    </PageFrame>
  );
}
