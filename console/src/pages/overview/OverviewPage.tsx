import { useQuery } from '@tanstack/react-query';
import { Flag, Inbox, Scale, ShieldCheck, UsersRound, type LucideIcon } from 'lucide-react';
import { Link } from 'react-router';

import type { ModerationCase, StaffOverview } from '@/dtos';
import { formatCount, formatRelativeTime } from '@/utils/format';
import { CaseList } from '@console/components/case/CaseSummary';
import { PageFrame } from '@console/components/layout/PageFrame';
import { Card, CardColumns } from '@console/components/ui/Card';
import { IconBadge } from '@console/components/ui/Pictures';
import { EmptyState, QueryView } from '@console/components/ui/States';
import { Hint } from '@console/components/ui/Text';
import { useNextCases, useOverview } from '@console/hooks/use-overview';
import { api } from '@console/services/api';

import { MoodChart } from './MoodChart';

const NEXT_CASE_COUNT = 5;

interface QueueTileProps {
  to: string;
  icon: LucideIcon;
  label: string;
  count: number;
  detail: string;
  isUrgent?: boolean;
}

function QueueTile({ to, icon, label, count, detail, isUrgent }: QueueTileProps) {
  return (
    <Link to={to} className="shadow-card rounded-card bg-surface p-5 ring-border hover:ring-1">
      <div className="mb-3 flex items-center justify-between">
        <span className="font-bold text-4xl">{formatCount(count)}</span>
        <IconBadge icon={icon} tone={isUrgent ? 'accent' : 'primary'} />
      </div>
      <p className="font-semibold">{label}</p>
      <Hint>{detail}</Hint>
    </Link>
  );
}

function QueueTiles({ overview }: { overview: StaffOverview }) {
  const { openCaseCount, urgentCaseCount, oldestOpenCaseAt, openAppealCount, reviewCount } = overview;
  const caseDetail = oldestOpenCaseAt
    ? `${urgentCaseCount} urgent · Oldest: ${formatRelativeTime(oldestOpenCaseAt)}`
    : 'All clear';
  return (
    <div className="grid grid-cols-2 gap-5 xl:grid-cols-4">
      <QueueTile
        to="/reports"
        icon={Flag}
        label="Open reports"
        count={openCaseCount}
        detail={caseDetail}
        isUrgent={urgentCaseCount > 0}
      />
      <QueueTile
        to="/appeals"
        icon={Scale}
        label="Open appeals"
        count={openAppealCount}
        detail={openAppealCount > 0 ? 'Waiting for a second look' : 'All clear'}
      />
      <QueueTile
        to="/review"
        icon={Inbox}
        label="In review"
        count={reviewCount}
        detail={reviewCount > 0 ? 'Waiting for an editor' : 'All clear'}
      />
      <QueueTile
        to="/members"
        icon={UsersRound}
        label="Members"
        count={overview.memberCount}
        detail={`${formatCount(overview.suspendedMemberCount)} suspended`}
      />
    </div>
  );
}

function NextCases({ cases }: { cases: ModerationCase[] }) {
  return (
    <Card title="Up next">
      {cases.length === 0 && (
        <EmptyState icon={ShieldCheck} title="All clear" message="New reports will show up here." />
      )}
      <CaseList cases={cases.slice(0, NEXT_CASE_COUNT)} />
    </Card>
  );
}

/** The queue sizes, the most urgent cases and the weekly mood totals. */
export function OverviewPage() {
  const overview = useOverview();
  const cases = useNextCases();
  const moods = useQuery({ queryKey: ['moods'], queryFn: () => api.get('/staff/statistics/moods') });
  return (
    <PageFrame title="Overview" subtitle="What’s waiting for you, and how the community is doing.">
      <QueryView query={overview}>{(data) => <QueueTiles overview={data} />}</QueryView>
      <CardColumns aside={<QueryView query={cases}>{({ items }) => <NextCases cases={items} />}</QueryView>}>
        <QueryView query={moods}>{({ items }) => <MoodChart weeks={items} />}</QueryView>
      </CardColumns>
    </PageFrame>
  );
}
