import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { Tag } from '@/components/ui';
import { CASE_OUTCOME_LABELS } from '@/constants/moderation';
import type { ModerationCase, ReportReason } from '@/dtos';

import { reasonLabels } from './report-reasons';

const URGENT_REASONS: ReportReason[] = ['minor', 'illegal_sale'];

/** A case's outcome, report reasons and matched terms. */
export function CaseTags({ summary }: { summary: ModerationCase }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {summary.outcome && <Tag tone="primary" label={CASE_OUTCOME_LABELS[summary.outcome]} />}
      {summary.reasons.map((reason) => (
        <Tag
          key={reason}
          tone={URGENT_REASONS.includes(reason) ? 'danger' : 'muted'}
          icon={reasonLabels[reason].icon}
          label={reasonLabels[reason].title}
        />
      ))}
      {summary.autoHidden && <Tag tone="accent" icon={EyeOff} label="Hidden" />}
      {summary.matchedTerms.map((term) => (
        <Tag key={term} tone="muted" icon={Search} label={`“${term}”`} />
      ))}
    </View>
  );
}
