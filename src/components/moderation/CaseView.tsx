import { View } from 'react-native';

import { Card, Notice, RowGroup, Tag, Text, UserRow } from '@/components/ui';
import { CASE_OUTCOME_LABELS } from '@/constants/moderation';
import type { CaseDetail, CaseReport, StaffMemberDetail } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { capitalise } from '@/utils/capitalise';
import { formatRelativeTime, pluralise } from '@/utils/format';
import { describeHistory } from '@/utils/moderation/moderation-text';

import { CaseCopyCard } from './CaseCopyCard';
import { CaseTags } from './CaseTags';
import { reasonLabels } from './report-reasons';
import { Statement } from './Statement';

const MAX_HISTORY_ROW_COUNT = 5;

function CaseRow({ title, detail, text }: { title: string; detail: string; text: string }) {
  return (
    <View className="gap-0.5 py-2">
      <Text variant="small" color="foreground-muted">
        <Text variant="smallStrong">{title}</Text> · {detail}
      </Text>
      {text !== '' && <Text>{text}</Text>}
    </View>
  );
}

function ReportList({ reports }: { reports: CaseReport[] }) {
  return (
    <RowGroup title={pluralise(reports.length, 'report')}>
      {reports.map(({ id, reason, reporter, note, createdAt }) => (
        <CaseRow
          key={id}
          title={reasonLabels[reason].title}
          detail={`@${reporter.handle} · ${formatRelativeTime(createdAt)}`}
          text={note}
        />
      ))}
    </RowGroup>
  );
}

function AuthorHistory({ history }: { history: StaffMemberDetail }) {
  const navigation = useAppNavigation();
  const { user, suspendedAt } = history.member;
  return (
    <RowGroup title={`About @${user.handle}`}>
      <UserRow
        user={user}
        subtitle={describeHistory(history)}
        trailing={!!suspendedAt && <Tag tone="danger" label="Suspended" />}
        className="py-2"
        onPress={suspendedAt ? undefined : () => navigation.navigate('Profile', { handle: user.handle })}
      />
      {history.notices.slice(0, MAX_HISTORY_ROW_COUNT).map(({ id, kind, reason, reversed, createdAt }) => (
        <CaseRow
          key={id}
          title={capitalise(kind.replaceAll('_', ' '))}
          detail={reversed ? 'taken back' : formatRelativeTime(createdAt)}
          text={reason}
        />
      ))}
    </RowGroup>
  );
}

/** Everything that a moderator reads before deciding a case. */
export function CaseView({ detail }: { detail: CaseDetail }) {
  const { case: summary, contentStatus, copies, reports, authorHistory, decidedBy, decisionReason } = detail;
  return (
    <>
      <CaseTags summary={summary} />
      {summary.outcome && (
        <Card>
          <Statement
            label={`${CASE_OUTCOME_LABELS[summary.outcome]} by ${decidedBy?.displayName ?? 'a former moderator'}`}
            text={decisionReason}
          />
        </Card>
      )}
      {!contentStatus && summary.target.kind !== 'user' && (
        <Notice message="The original has since been deleted." />
      )}
      {copies.length === 0 && <Notice message="Our copy was erased 30 days after the case closed." />}
      {copies.map((copy) => (
        <CaseCopyCard key={copy.id} copy={copy} />
      ))}
      {reports.length > 0 && <ReportList reports={reports} />}
      {authorHistory && <AuthorHistory history={authorHistory} />}
    </>
  );
}
