import { ScrollText } from 'lucide-react';
import { Link } from 'react-router';

import type { AuditEntry } from '@/dtos';
import { PageFrame } from '@console/components/layout/PageFrame';
import { MemberLink } from '@console/components/member/MemberLink';
import { DataTable } from '@console/components/table/DataTable';
import type { Column } from '@console/components/table/Table';
import { Tag, type Tone } from '@console/components/ui/Tag';
import { Hint } from '@console/components/ui/Text';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { formatDateTime, formatIdentifier } from '@console/utils/format';

const targetRoutes: Partial<Record<string, string>> = {
  user: '/members',
  article: '/library',
  recipe: '/library',
};

const actionTones: Partial<Record<string, Tone>> = {
  remove: 'danger',
  suspend: 'danger',
  delete: 'danger',
  unpublish: 'danger',
  warn: 'accent',
};

function ActionCell({ action, targetKind, targetId, targetLabel }: AuditEntry) {
  const route = action === 'delete' ? undefined : targetRoutes[targetKind];
  const noun = targetKind === 'user' ? 'member' : targetKind;
  return (
    <div className="space-y-1">
      <Tag
        tone={actionTones[action] ?? 'primary'}
        label={`${formatIdentifier(action)} · ${formatIdentifier(noun)}`}
      />
      {targetLabel && <p className="font-semibold">{targetLabel}</p>}
      {route && (
        <Link
          to={`${route}/${targetId}`}
          className="block w-fit font-medium text-primary underline underline-offset-2"
        >
          Open the {noun}
        </Link>
      )}
    </div>
  );
}

const columns: Column<AuditEntry>[] = [
  { header: 'Action', renderCell: (entry) => <ActionCell {...entry} /> },
  { header: 'Reason', renderCell: (entry) => <p className="whitespace-pre-wrap">{entry.reason}</p> },
  {
    header: 'By',
    className: 'w-44 xl:w-52',
    renderCell: ({ actor }) => (actor ? <MemberLink user={actor} /> : <Hint>A former moderator</Hint>),
  },
  {
    header: 'When',
    className: 'w-28 xl:w-44',
    renderCell: (entry) => <Hint>{formatDateTime(entry.createdAt)}</Hint>,
  },
];

/** Every staff action, newest first. */
export function AuditPage() {
  const list = useList(['audit'], (query) => api.get('/staff/audit', { query }));
  return (
    <PageFrame title="Audit log" subtitle="Who did what, and why.">
      <DataTable
        label="Entries"
        list={list}
        columns={columns}
        getRowKey={(entry) => entry.id}
        empty={{
          icon: ScrollText,
          title: 'Nothing on record',
          message: 'Every staff action will be listed here.',
        }}
      />
    </PageFrame>
  );
}
