import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Pencil } from 'lucide-react';

import type { ScheduledDay } from '@/dtos';
import { FormDialog } from '@console/components/form/FormDialog';
import { RecordSelectField } from '@console/components/form/RecordSelectField';
import { PageFrame } from '@console/components/layout/PageFrame';
import { TitleCell } from '@console/components/table/Cells';
import { Table, type Column } from '@console/components/table/Table';
import { IconButton } from '@console/components/ui/Button';
import { QueryView } from '@console/components/ui/States';
import { Tag } from '@console/components/ui/Tag';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { formatDate } from '@console/utils/format';

import { QuestionCell } from './QuestionCell';

function DayDialog({ day, question }: ScheduledDay) {
  return (
    <FormDialog
      isWide
      title={`Daily quiz on ${formatDate(day)}`}
      description="A day can be changed until its first answer arrives."
      successMessage="Schedule saved"
      defaultValues={{ questionId: question?.id ?? '', reason: '' }}
      onSubmit={({ questionId, reason }) =>
        api.put('/staff/quiz/schedule/{day}', {
          path: { day },
          body: { questionId: questionId || undefined, reason },
        })
      }
    >
      {({ control }) => (
        <RecordSelectField
          control={control}
          name="questionId"
          label="Question"
          source="questions"
          emptyLabel="Choose automatically"
        />
      )}
    </FormDialog>
  );
}

const columns: Column<ScheduledDay>[] = [
  {
    header: 'Day',
    className: 'w-36',
    renderCell: ({ day }) => (
      <TitleCell title={format(parseISO(day), 'd MMM')} subtitle={format(parseISO(day), 'EEEE')} />
    ),
  },
  {
    header: 'Question',
    renderCell: ({ question }) =>
      question ? <QuestionCell question={question} /> : <Tag label="Automatic" />,
  },
  {
    header: 'Actions',
    className: 'w-20',
    isActions: true,
    renderCell: (row) => (
      <IconButton
        icon={Pencil}
        label={`Edit ${formatDate(row.day)}`}
        onClick={() => openDialog(<DayDialog {...row} />)}
      />
    ),
  },
];

/** The daily questions of the next 30 days. */
export function SchedulePage() {
  const query = useQuery({ queryKey: ['schedule'], queryFn: () => api.get('/staff/quiz/schedule') });
  return (
    <PageFrame
      title="Daily quiz"
      subtitle="A day you leave open gets the question that was used longest ago."
    >
      <QueryView query={query}>
        {({ items }) => (
          <Table label="Schedule" columns={columns} rows={items} getRowKey={(row) => row.day} />
        )}
      </QueryView>
    </PageFrame>
  );
}
