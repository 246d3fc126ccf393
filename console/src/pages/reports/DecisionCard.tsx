import { Check, CirclePause, EyeOff, TriangleAlert, Undo2, type LucideIcon } from 'lucide-react';

import { CASE_ACTION_LABELS, CASE_OUTCOME_LABELS } from '@/constants/moderation';
import type { CaseAction, CaseDetail } from '@/dtos';
import { openReasonDialog } from '@console/components/form/FormDialog';
import { ActionRow } from '@console/components/ui/ActionRow';
import { Card } from '@console/components/ui/Card';
import { Quote, RelativeTime } from '@console/components/ui/Text';
import { api } from '@console/services/api';

const actionIcons: Record<CaseAction, LucideIcon> = {
  dismiss: Check,
  warn: TriangleAlert,
  remove: EyeOff,
  suspend: CirclePause,
  restore: Undo2,
};

function openDecisionDialog(id: string, action: CaseAction) {
  const { title, subtitle, destructive } = CASE_ACTION_LABELS[action];
  openReasonDialog({
    title,
    description: `${subtitle}.`,
    submitLabel: title,
    successMessage: CASE_OUTCOME_LABELS[action],
    reasonReader: action === 'dismiss' ? undefined : 'The author',
    destructive,
    onSubmit: ({ reason }) =>
      api.post('/staff/cases/{id}/actions', { path: { id }, body: { action, reason } }),
  });
}

/** The decision that was made on a case, and the actions that remain. */
export function DecisionCard({ detail }: { detail: CaseDetail }) {
  const { id, outcome, closedAt } = detail.case;
  return (
    <Card title="Decision" trailing={closedAt && <RelativeTime timestamp={closedAt} />}>
      {outcome && (
        <div className="space-y-2">
          <p className="font-semibold">
            {CASE_OUTCOME_LABELS[outcome]}
            {detail.decidedBy && ` by @${detail.decidedBy.handle}`}
          </p>
          {detail.decisionReason && <Quote text={detail.decisionReason} />}
        </div>
      )}
      {detail.availableActions.map((action) => (
        <ActionRow
          key={action}
          {...CASE_ACTION_LABELS[action]}
          icon={actionIcons[action]}
          onClick={() => openDecisionDialog(id, action)}
        />
      ))}
    </Card>
  );
}
