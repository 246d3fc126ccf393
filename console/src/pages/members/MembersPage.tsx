import { UsersRound } from 'lucide-react';

import type { StaffMember } from '@/dtos';
import { PageFrame } from '@console/components/layout/PageFrame';
import { getMemberName } from '@console/components/member/MemberLink';
import { MemberTags } from '@console/components/member/MemberTags';
import { TitleCell } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import { FilterChips, FilterSelect } from '@console/components/table/Filters';
import type { Column } from '@console/components/table/Table';
import { Avatar } from '@console/components/ui/Pictures';
import { useList, useListFilter } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { formatDate } from '@console/utils/format';
import { createOptions } from '@console/utils/options';

import { ROLE_OPTIONS } from './MemberDialogs';

const STATUS_OPTIONS = createOptions(['suspended']);

const columns: Column<StaffMember>[] = [
  {
    header: 'Member',
    renderCell: ({ user }) => (
      <TitleCell
        to={`/members/${user.id}`}
        title={getMemberName(user)}
        subtitle={user.handle && `@${user.handle}`}
        leading={<Avatar user={user} />}
      />
    ),
  },
  { header: 'Account', renderCell: (member) => <MemberTags member={member} /> },
  { header: 'Joined', className: 'w-32', renderCell: (member) => formatDate(member.createdAt) },
];

/** All accounts, newest first. */
export function MembersPage() {
  const role = useListFilter('role', ROLE_OPTIONS);
  const status = useListFilter('status', STATUS_OPTIONS);
  const filters = { role: role.value, suspended: status.value ? true : undefined };
  const list = useList(['members', filters], (params) =>
    api.get('/staff/members', { query: { ...params, ...filters } }),
  );
  return (
    <PageFrame title="Members" subtitle="Find someone by name, handle or full email address.">
      <DataTable
        label="Members"
        list={list}
        columns={columns}
        getRowKey={(member) => member.user.id}
        empty={{ icon: UsersRound, title: 'No such members', message: 'Try other filters.' }}
        filters={
          <>
            <FilterChips label="Status" emptyLabel="Everyone" filter={status} />
            <FilterSelect label="Role" emptyLabel="All roles" filter={role} />
          </>
        }
      />
    </PageFrame>
  );
}
