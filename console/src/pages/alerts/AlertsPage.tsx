import { isFuture } from 'date-fns/isFuture';
import { CircleStop, Pencil, Plus, ShieldCheck, TriangleAlert } from 'lucide-react';

import type { SafetyAlert } from '@/dtos';
import { openReasonDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { TitleCell } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import type { Column } from '@console/components/table/Table';
import { Button, IconButton } from '@console/components/ui/Button';
import { IconBadge } from '@console/components/ui/Pictures';
import { Tag } from '@console/components/ui/Tag';
import { WebLink } from '@console/components/ui/Text';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { formatDate } from '@console/utils/format';

import { AlertDialog } from './AlertDialog';

function openEditor(alert?: SafetyAlert) {
  openDialog(<AlertDialog id={alert?.id ?? crypto.randomUUID()} alert={alert} />);
}

function confirmExpiry({ id, title }: SafetyAlert) {
  openReasonDialog({
    title: `End “${title}” now?`,
    description: 'It disappears from Learn.',
    submitLabel: 'End alert',
    successMessage: 'Alert ended',
    destructive: true,
    onSubmit: (body) => api.post('/staff/alerts/{id}/expire', { path: { id }, body }),
  });
}

const columns: Column<SafetyAlert>[] = [
  {
    header: 'Alert',
    renderCell: (row) => (
      <TitleCell
        title={row.title}
        subtitle={row.region}
        leading={<IconBadge icon={TriangleAlert} tone={isFuture(row.expiresAt) ? 'accent' : 'muted'} />}
      />
    ),
  },
  {
    header: 'Source',
    className: 'w-1/4 max-xl:hidden',
    renderCell: ({ source }) => <WebLink href={source.url}>{source.title}</WebLink>,
  },
  {
    header: 'Status',
    className: 'w-48',
    renderCell: ({ expiresAt }) =>
      isFuture(expiresAt) ? (
        <Tag tone="accent" label={`Live until ${formatDate(expiresAt)}`} />
      ) : (
        <Tag label={`Ended ${formatDate(expiresAt)}`} />
      ),
  },
  {
    header: 'Actions',
    className: 'w-32',
    isActions: true,
    renderCell: (row) => (
      <>
        <IconButton icon={Pencil} label={`Edit ${row.title}`} onClick={() => openEditor(row)} />
        <IconButton
          icon={CircleStop}
          label={`End ${row.title}`}
          disabled={!isFuture(row.expiresAt)}
          onClick={() => confirmExpiry(row)}
        />
      </>
    ),
  },
];

/** Active and expired safety alerts. */
export function AlertsPage() {
  const list = useList(['alerts'], (query) => api.get('/staff/alerts', { query }));
  return (
    <PageFrame
      title="Safety alerts"
      subtitle="Sourced warnings about adulterants, shown at the top of Learn."
      actions={<Button icon={Plus} label="New alert" onClick={() => openEditor()} />}
    >
      <DataTable
        label="Alerts"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={{
          icon: ShieldCheck,
          title: 'No alerts',
          message: 'Publish one when a drug-checking service reports a find.',
        }}
      />
    </PageFrame>
  );
}
