import {
  BookOpen,
  CirclePlay,
  CookingPot,
  ImageIcon,
  MapPin,
  MessageCircle,
  MessageSquare,
  ShoppingBag,
  UserRound,
  type LucideIcon,
} from 'lucide-react';

import { CASE_OUTCOME_LABELS, REPORT_REASON_LABELS } from '@/constants/moderation';
import type { ModerationCase, ReportReason, ReportTargetKind } from '@/dtos';
import { capitalise } from '@/utils/capitalise';
import { pluralise } from '@/utils/format';
import { getTargetNoun } from '@/utils/moderation/moderation-text';
import { TitleCell } from '@console/components/table/Cells';
import { Thumbnail } from '@console/components/ui/Pictures';
import { Tag, TagRow } from '@console/components/ui/Tag';

/** The icon of each kind of reported content. */
export const TARGET_ICONS: Record<ReportTargetKind, LucideIcon> = {
  post: ImageIcon,
  comment: MessageSquare,
  story: CirclePlay,
  message: MessageCircle,
  spot: MapPin,
  product: ShoppingBag,
  article: BookOpen,
  recipe: CookingPot,
  user: UserRound,
};

const URGENT_REASONS: ReportReason[] = ['minor', 'illegal_sale'];

/** Why something was reported. */
export function ReasonTag({ reason }: { reason: ReportReason }) {
  return (
    <Tag
      label={REPORT_REASON_LABELS[reason].title}
      tone={URGENT_REASONS.includes(reason) ? 'danger' : 'muted'}
    />
  );
}

/** The outcome, reasons and matched terms of a case. */
export function CaseTags({ moderationCase }: { moderationCase: ModerationCase }) {
  const { outcome, reasons, matchedTerms, autoHidden, status } = moderationCase;
  return (
    <TagRow>
      {outcome && <Tag label={CASE_OUTCOME_LABELS[outcome]} tone="primary" />}
      {reasons.map((reason) => (
        <ReasonTag key={reason} reason={reason} />
      ))}
      {matchedTerms.map((term) => (
        <Tag key={term} label={`Term: ${term}`} />
      ))}
      {autoHidden && status === 'open' && <Tag label="Hidden for now" tone="accent" />}
    </TagRow>
  );
}

/** The picture and excerpt of a case, as a link to it. */
export function CaseTitle({ moderationCase }: { moderationCase: ModerationCase }) {
  const { id, target, excerpt, thumbnailUrl, reportCount, urgent, status } = moderationCase;
  const noun = capitalise(getTargetNoun(target.kind));
  return (
    <TitleCell
      to={`/reports/${id}`}
      title={excerpt || noun}
      leading={<Thumbnail url={thumbnailUrl} icon={TARGET_ICONS[target.kind]} />}
      subtitle={
        <>
          {urgent && status === 'open' && <span className="font-semibold text-danger">Urgent · </span>}
          {noun} · {reportCount > 0 ? pluralise(reportCount, 'report') : 'Watched term'}
        </>
      }
    />
  );
}

/** Links to `cases`, as the rows of a card. */
export function CaseList({ cases }: { cases: ModerationCase[] }) {
  return cases.map((moderationCase) => (
    <div key={moderationCase.id} className="relative -m-2 rounded-media p-2 hover:bg-background">
      <CaseTitle moderationCase={moderationCase} />
    </div>
  ));
}
