import { Network, Plus } from 'lucide-react';

import type { Cannabinoid, Page } from '@/dtos';
import { openDeleteDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { createActionsColumn, TitleCell } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import type { Column } from '@console/components/table/Table';
import { Button } from '@console/components/ui/Button';
import { Tag } from '@console/components/ui/Tag';
import { Hint } from '@console/components/ui/Text';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { filterPage } from '@console/utils/filter-page';

import { CannabinoidDialog } from './CannabinoidDialog';

type CannabinoidRow = Cannabinoid & { parentName?: string };

async function fetchRows({ query }: { query: string }): Promise<Page<CannabinoidRow>> {
  const { items, nextCursor } = await api.get('/cannabinoids');
  const rows = items.map((item) => ({
    ...item,
    parentName: items.find(({ id }) => id === item.parentId)?.name,
  }));
  return filterPage({ items: rows, nextCursor }, query, (row) => [row.name, row.fullName]);
}

function openEditor(cannabinoid?: Cannabinoid) {
  openDialog(<CannabinoidDialog id={cannabinoid?.id ?? crypto.randomUUID()} cannabinoid={cannabinoid} />);
}

const columns: Column<CannabinoidRow>[] = [
  { header: 'Cannabinoid', renderCell: (row) => <TitleCell title={row.name} subtitle={row.fullName} /> },
  {
    header: 'Forms from',
    className: 'w-36 xl:w-1/4',
    renderCell: (row) =>
      row.parentName ? `${row.parentName} (${row.conversion})` : <Hint>Starts the tree</Hint>,
  },
  {
    header: 'Effect',
    className: 'w-40',
    renderCell: (row) =>
      row.intoxicating ? <Tag tone="accent" label="Intoxicating" /> : <Tag label="Not intoxicating" />,
  },
  createActionsColumn<CannabinoidRow>({
    getName: (row) => row.name,
    onEdit: openEditor,
    onDelete: ({ id, name }) =>
      openDeleteDialog(name, 'It leaves the family tree for good.', (body) =>
        api.post('/staff/cannabinoids/{id}/delete', { path: { id }, body }),
      ),
  }),
];

/** The entries of the cannabinoid family tree. */
export function CannabinoidsPage() {
  const list = useList(['cannabinoids'], fetchRows);
  return (
    <PageFrame
      title="Cannabinoids"
      subtitle="The entries of the family tree. Changes go live at once."
      actions={<Button icon={Plus} label="New cannabinoid" onClick={() => openEditor()} />}
    >
      <DataTable
        label="Cannabinoids"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={{
          icon: Network,
          title: 'No cannabinoids yet',
          message: 'Add the first one to start the family tree.',
        }}
      />
    </PageFrame>
  );
}
