import Clock from 'lucide-react-native/icons/clock';

import { Card, Notice } from '@/components/ui';
import type { Appeal, ModerationNotice } from '@/dtos';
import { getTargetNoun } from '@/utils/moderation/moderation-text';

import { AppealButton } from './AppealButton';
import { NoticeHeading } from './NoticeSummary';
import { Statement } from './Statement';

function AppealCard({ appeal }: { appeal: Appeal }) {
  return (
    <Card className="gap-3">
      <Statement quoted label="Your appeal" text={appeal.text} />
      {appeal.status === 'open' ? (
        <Notice
          tone="plain"
          icon={Clock}
          message="A moderator will look again. You’ll find our answer here."
        />
      ) : (
        <Statement label="Our answer" text={appeal.response} />
      )}
    </Card>
  );
}

/** A decision with its reason, and its appeal or the way to make one. */
export function NoticeDetails({ notice }: { notice: ModerationNotice }) {
  const { reason, targetKind, excerpt, appeal } = notice;
  return (
    <>
      <NoticeHeading notice={notice} />
      <Card className="gap-3">
        <Statement label="Why" text={reason} />
        {targetKind && excerpt !== '' && (
          <Statement quoted label={`Your ${getTargetNoun(targetKind)}`} text={excerpt} />
        )}
      </Card>
      {appeal && <AppealCard appeal={appeal} />}
      <AppealButton notice={notice} />
    </>
  );
}
