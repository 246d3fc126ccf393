import { useQuery } from '@tanstack/react-query';
import { BadgeCheck, Cake, CirclePause, TriangleAlert, Undo2 } from 'lucide-react';
import { useParams } from 'react-router';

import type { MemberAction, StaffMemberDetail, UserSummary } from '@/dtos';
import { describeHistory } from '@/utils/moderation/moderation-text';
import { CaseList } from '@console/components/case/CaseSummary';
import { openReasonDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { getMemberName } from '@console/components/member/MemberLink';
import { MemberTags } from '@console/components/member/MemberTags';
import { NoticeList } from '@console/components/member/NoticeList';
import { TitleCell } from '@console/components/table/Cells';
import { ActionRow } from '@console/components/ui/ActionRow';
import { Card, CardColumns } from '@console/components/ui/Card';
import { Avatar } from '@console/components/ui/Pictures';
import { QueryView } from '@console/components/ui/States';
import { Hint } from '@console/components/ui/Text';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { useSessionStore } from '@console/stores/session.store';
import { formatDate } from '@console/utils/format';

import { BirthDateDialog, RoleDialog } from './MemberDialogs';

const memberActions = {
  warn: {
    icon: TriangleAlert,
    title: 'Warn',
    subtitle: 'Goes on their record',
    successMessage: 'Warning sent',
    destructive: false,
  },
  suspend: {
    icon: CirclePause,
    title: 'Suspend',
    subtitle: 'Locks the account',
    successMessage: 'Account suspended',
    destructive: true,
  },
  lift_suspension: {
    icon: Undo2,
    title: 'Lift suspension',
    subtitle: 'They can take part again',
    successMessage: 'Suspension lifted',
    destructive: false,
  },
};

function openActionDialog(user: UserSummary, action: MemberAction) {
  const { title, subtitle, successMessage, destructive } = memberActions[action];
  openReasonDialog({
    title: `${title}: ${getMemberName(user)}`,
    description: `${subtitle}.`,
    submitLabel: title,
    reasonReader: 'The member',
    successMessage,
    destructive,
    onSubmit: ({ reason }) =>
      api.post('/staff/members/{id}/actions', { path: { id: user.id }, body: { action, reason } }),
  });
}

function ActionsCard({ detail }: { detail: StaffMemberDetail }) {
  const { user } = detail.member;
  const isOwnAccount = useSessionStore((state) => state.session?.user.id === user.id);
  return (
    <Card title="Manage">
      <ActionRow
        icon={BadgeCheck}
        title="Change role"
        subtitle="Author, brand or moderator"
        onClick={() => openDialog(<RoleDialog user={user} />)}
      />
      {!isOwnAccount && (
        <ActionRow
          icon={Cake}
          title="Correct date of birth"
          subtitle="If it was entered wrongly"
          onClick={() => openDialog(<BirthDateDialog user={user} />)}
        />
      )}
      {detail.availableActions.map((action) => (
        <ActionRow key={action} {...memberActions[action]} onClick={() => openActionDialog(user, action)} />
      ))}
    </Card>
  );
}

function OpenCases({ authorId }: { authorId: string }) {
  const query = useQuery({
    queryKey: ['member-cases', authorId],
    queryFn: () => api.get('/staff/cases', { query: { authorId } }),
  });
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length > 0 && (
          <Card title="Open reports">
            <CaseList cases={items} />
          </Card>
        )
      }
    </QueryView>
  );
}

/** A member's record, with the actions on their account. */
export function MemberPage() {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['member', id],
    queryFn: () => api.get('/staff/members/{id}', { path: { id } }),
  });

  return (
    <PageFrame
      parent={{ to: '/members', label: 'Members' }}
      title={query.data ? getMemberName(query.data.member.user) : 'Member'}
    >
      <QueryView query={query}>
        {(detail) => (
          <CardColumns aside={<ActionsCard detail={detail} />}>
            <Card>
              <div className="flex flex-wrap items-center justify-between gap-3">
                <TitleCell
                  leading={<Avatar user={detail.member.user} />}
                  title={detail.member.user.handle ? `@${detail.member.user.handle}` : 'No handle yet'}
                  subtitle={`Joined ${formatDate(detail.member.createdAt)}`}
                />
                <MemberTags member={detail.member} />
              </div>
            </Card>
            <OpenCases authorId={id} />
            <Card title="History" trailing={<Hint>{describeHistory(detail)}</Hint>}>
              {detail.notices.length === 0 && (
                <Hint>Warnings, removals, suspensions and role changes will be listed here.</Hint>
              )}
              <NoticeList notices={detail.notices} />
            </Card>
          </CardColumns>
        )}
      </QueryView>
    </PageFrame>
  );
}
