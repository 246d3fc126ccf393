import { Inbox } from 'lucide-react';

import { PageFrame } from '@console/components/layout/PageFrame';
import { DataTable } from '@console/components/table/DataTable';
import { workColumns } from '@console/components/work/WorkSummary';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';

/** The submissions that wait for an editor. */
export function ReviewPage() {
  const list = useList(['review'], (params) =>
    api.get('/staff/works', { query: { ...params, status: 'review' } }),
  );
  return (
    <PageFrame title="Review" subtitle="Articles and recipes that authors have sent in.">
      <DataTable
        label="Submissions"
        list={list}
        columns={workColumns}
        getRowKey={(work) => work.id}
        empty={{
          icon: Inbox,
          title: 'Nothing to review',
          message: 'When an author sends something in, it shows up here.',
        }}
      />
    </PageFrame>
  );
}
