import { Check, Flag, Scale, Undo2 } from 'lucide-react';

import type { AppealAction, CaseStatus, ModerationNotice, ModerationNoticeKind, StaffAppeal } from '@/dtos';
import { openReasonDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { MemberLink } from '@console/components/member/MemberLink';
import { NoticeEntry } from '@console/components/member/NoticeList';
import { ListView } from '@console/components/table/DataTable';
import { FilterChips } from '@console/components/table/Filters';
import { Button, ButtonLink } from '@console/components/ui/Button';
import { Card } from '@console/components/ui/Card';
import { Notice } from '@console/components/ui/Notice';
import { Quote, RelativeTime } from '@console/components/ui/Text';
import { useList, useListFilter } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { createOptions } from '@console/utils/options';

const STATUS_OPTIONS = createOptions<CaseStatus>(['closed']);

const decisionTexts = {
  uphold: {
    title: 'Keep the decision?',
    description: 'The member can’t appeal it again.',
    submitLabel: 'Keep decision',
    successMessage: 'Decision kept',
  },
  overturn: {
    title: 'Take the decision back?',
    description: 'Change it back on its own page first. This only tells the member.',
    submitLabel: 'Take it back',
    successMessage: 'Decision taken back',
  },
};

/** The decisions that the server undoes by itself. */
const overturnEffects: Partial<Record<ModerationNoticeKind, string>> = {
  removal: 'This restores the content.',
  warning: 'This withdraws the warning.',
  suspension: 'This lifts the suspension.',
};

function DecisionButton({
  notice: { id, kind },
  action,
}: {
  notice: ModerationNotice;
  action: AppealAction;
}) {
  const effect = action === 'overturn' ? overturnEffects[kind] : undefined;
  const openDecision = () =>
    openReasonDialog({
      ...decisionTexts[action],
      description: effect ?? decisionTexts[action].description,
      reasonReader: 'The member',
      onSubmit: ({ reason }) =>
        api.post('/staff/appeals/{id}/decision', { path: { id }, body: { action, reason } }),
    });
  return (
    <Button
      compact
      variant="secondary"
      icon={action === 'uphold' ? Check : Undo2}
      label={decisionTexts[action].submitLabel}
      onClick={openDecision}
    />
  );
}

function AppealCard({ member, appeal, notice, caseId }: StaffAppeal) {
  return (
    <Card>
      <div className="flex items-center justify-between gap-3">
        <MemberLink user={member} />
        <RelativeTime timestamp={appeal.createdAt} />
      </div>
      <div className="grid grid-cols-2 gap-6">
        <div className="space-y-2">
          <h2 className="font-semibold text-small">Our decision</h2>
          <NoticeEntry notice={notice} />
        </div>
        <div className="space-y-2">
          <h2 className="font-semibold text-small">Their appeal</h2>
          <Quote text={appeal.text} />
        </div>
      </div>
      {appeal.status !== 'open' && (
        <Notice>
          {appeal.status === 'upheld' ? 'Decision kept' : 'Taken back'}: {appeal.response}
        </Notice>
      )}
      <div className="flex justify-end gap-2 empty:hidden">
        {caseId && (
          <div className="mr-auto">
            <ButtonLink
              compact
              variant="secondary"
              icon={Flag}
              to={`/reports/${caseId}`}
              label="Open the report"
            />
          </div>
        )}
        {appeal.status === 'open' && (
          <>
            <DecisionButton notice={notice} action="uphold" />
            <DecisionButton notice={notice} action="overturn" />
          </>
        )}
      </div>
    </Card>
  );
}

/** Members' appeals, each beside the decision that it disputes. */
export function AppealsPage() {
  const status = useListFilter('status', STATUS_OPTIONS);
  const list = useList(['appeals', status.value], (params) =>
    api.get('/staff/appeals', { query: { ...params, status: status.value } }),
  );
  return (
    <PageFrame title="Appeals" subtitle="Members can ask once for a second look at a decision.">
      <ListView
        label="Appeals"
        list={list}
        filters={<FilterChips label="Status" emptyLabel="Open" filter={status} />}
        empty={{
          icon: Scale,
          title: `No ${status.value ?? 'open'} appeals`,
          message: 'When a member appeals a decision, it shows up here.',
        }}
      >
        {(appeals) => appeals.map((appeal) => <AppealCard key={appeal.id} {...appeal} />)}
      </ListView>
    </PageFrame>
  );
}
