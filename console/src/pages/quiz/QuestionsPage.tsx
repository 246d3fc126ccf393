import { Lightbulb, Plus } from 'lucide-react';

import type { StaffQuestion } from '@/dtos';
import { openDeleteDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { createActionsColumn } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import type { Column } from '@console/components/table/Table';
import { Button } from '@console/components/ui/Button';
import { Tag } from '@console/components/ui/Tag';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { formatIdentifier } from '@console/utils/format';

import { QuestionCell } from './QuestionCell';
import { QuestionDialog } from './QuestionDialog';

function openEditor(question?: StaffQuestion) {
  openDialog(<QuestionDialog id={question?.id ?? crypto.randomUUID()} question={question} />);
}

const columns: Column<StaffQuestion>[] = [
  { header: 'Question', renderCell: (row) => <QuestionCell question={row} /> },
  {
    header: 'Category',
    className: 'w-36',
    renderCell: (row) => <Tag tone="primary" label={formatIdentifier(row.category)} />,
  },
  createActionsColumn<StaffQuestion>({
    getName: (row) => row.text,
    onEdit: openEditor,
    onDelete: ({ id, text }) =>
      openDeleteDialog(text, 'Members keep the XP they earned with it.', (body) =>
        api.post('/staff/quiz/questions/{id}/delete', { path: { id }, body }),
      ),
  }),
];

/** Every quiz question. */
export function QuestionsPage() {
  const list = useList(['questions'], (query) => api.get('/staff/quiz/questions', { query }));
  return (
    <PageFrame
      title="Quiz questions"
      subtitle="Used in rounds and as the daily question."
      actions={<Button icon={Plus} label="New question" onClick={() => openEditor()} />}
    >
      <DataTable
        label="Questions"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={{
          icon: Lightbulb,
          title: 'No questions yet',
          message: 'Add the first one to start the quiz.',
        }}
      />
    </PageFrame>
  );
}
