import { Plus, TextSearch, Trash2 } from 'lucide-react';

import type { ModerationTerm } from '@/dtos';
import { FormDialog, openDeleteDialog } from '@console/components/form/FormDialog';
import { TextField } from '@console/components/form/TextField';
import { PageFrame } from '@console/components/layout/PageFrame';
import { TitleCell } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import type { Column } from '@console/components/table/Table';
import { Button, IconButton } from '@console/components/ui/Button';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { formatDate } from '@console/utils/format';

function TermDialog() {
  return (
    <FormDialog
      title="New term"
      successMessage="Term added"
      defaultValues={{ term: '', reason: '' }}
      onSubmit={(body) => api.post('/staff/terms', { body })}
    >
      {({ control }) => (
        <TextField
          required
          control={control}
          name="term"
          label="Word or phrase"
          hint="Matches whole words, whatever their case and accents."
        />
      )}
    </FormDialog>
  );
}

function confirmDeletion({ id, term }: ModerationTerm) {
  openDeleteDialog(term, 'Reports that it already raised stay in the queue.', (body) =>
    api.post('/staff/terms/{id}/delete', { path: { id }, body }),
  );
}

const columns: Column<ModerationTerm>[] = [
  { header: 'Term', renderCell: (row) => <TitleCell title={row.term} /> },
  { header: 'Added', className: 'w-40', renderCell: (row) => formatDate(row.createdAt) },
  {
    header: 'Actions',
    className: 'w-20',
    isActions: true,
    renderCell: (row) => (
      <IconButton icon={Trash2} label={`Delete ${row.term}`} onClick={() => confirmDeletion(row)} />
    ),
  },
];

/** The terms that send a post or comment to the queue. */
export function TermsPage() {
  const list = useList(['terms'], (query) => api.get('/staff/terms', { query }));
  return (
    <PageFrame
      title="Watched terms"
      subtitle="A new post or comment with one of these goes to Reports."
      actions={<Button icon={Plus} label="New term" onClick={() => openDialog(<TermDialog />)} />}
    >
      <DataTable
        label="Terms"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={{
          icon: TextSearch,
          title: 'No terms yet',
          message: 'Add the words that sellers and spammers tend to use.',
        }}
      />
    </PageFrame>
  );
}
