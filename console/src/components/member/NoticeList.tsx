import type { ModerationNotice, ModerationNoticeKind } from '@/dtos';
import { getTargetNoun } from '@/utils/moderation/moderation-text';
import { Tag, TagRow, type Tone } from '@console/components/ui/Tag';
import { Quote, RelativeTime } from '@console/components/ui/Text';
import { formatIdentifier } from '@console/utils/format';

const noticeTones: Partial<Record<ModerationNoticeKind, Tone>> = {
  removal: 'danger',
  suspension: 'danger',
  warning: 'accent',
};

/** One decision about a member, with its reason and the text concerned. */
export function NoticeEntry({ notice }: { notice: ModerationNotice }) {
  const subject = notice.role ?? (notice.targetKind && getTargetNoun(notice.targetKind));
  return (
    <div className="space-y-2 text-small">
      <TagRow>
        <Tag
          label={formatIdentifier(notice.kind) + (subject ? `: ${subject}` : '')}
          tone={noticeTones[notice.kind]}
        />
        {notice.reversed && <Tag label="Taken back" tone="primary" />}
        <RelativeTime timestamp={notice.createdAt} />
      </TagRow>
      <p className="whitespace-pre-wrap">{notice.reason}</p>
      {notice.excerpt && <Quote text={notice.excerpt} />}
    </div>
  );
}

/** The decisions about a member, newest first. */
export function NoticeList({ notices }: { notices: ModerationNotice[] }) {
  return notices.map((notice) => <NoticeEntry key={notice.id} notice={notice} />);
}
