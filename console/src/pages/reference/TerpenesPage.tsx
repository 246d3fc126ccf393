import { Citrus, Plus } from 'lucide-react';

import type { Terpene } from '@/dtos';
import { aromaColors } from '@/theme/tokens';
import { getThumbnailUrl } from '@/utils/knowledge/work-listing';
import { openDeleteDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { createActionsColumn, TitleCell } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import type { Column } from '@console/components/table/Table';
import { Button } from '@console/components/ui/Button';
import { Thumbnail } from '@console/components/ui/Pictures';
import { useList } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';
import { filterPage } from '@console/utils/filter-page';
import { formatIdentifier } from '@console/utils/format';

import { TerpeneDialog } from './TerpeneDialog';

function openEditor(terpene?: Terpene) {
  openDialog(<TerpeneDialog id={terpene?.id ?? crypto.randomUUID()} terpene={terpene} />);
}

const columns: Column<Terpene>[] = [
  {
    header: 'Terpene',
    renderCell: (row) => (
      <TitleCell
        title={row.name}
        subtitle={row.aromas.join(', ')}
        leading={<Thumbnail url={getThumbnailUrl(row.picture)} icon={Citrus} />}
      />
    ),
  },
  {
    header: 'Family',
    className: 'w-32',
    renderCell: ({ aromaSegment }) => (
      <span
        className="rounded-full px-2.5 py-1 font-semibold text-caption text-ink"
        style={{ backgroundColor: aromaColors[aromaSegment] }}
      >
        {formatIdentifier(aromaSegment)}
      </span>
    ),
  },
  { header: 'Also found in', className: 'max-xl:hidden', renderCell: (row) => row.alsoFoundIn.join(', ') },
  createActionsColumn<Terpene>({
    getName: (row) => row.name,
    onEdit: openEditor,
    onDelete: ({ id, name }) =>
      openDeleteDialog(name, 'It leaves the aroma wheel for good.', (body) =>
        api.post('/staff/terpenes/{id}/delete', { path: { id }, body }),
      ),
  }),
];

/** The entries of the aroma wheel. */
export function TerpenesPage() {
  const list = useList(['terpenes'], async ({ query }) =>
    filterPage(await api.get('/terpenes'), query, (row) => [
      row.name,
      row.aromaSegment,
      ...row.aromas,
      ...row.alsoFoundIn,
    ]),
  );
  return (
    <PageFrame
      title="Terpenes"
      subtitle="The entries of the aroma wheel. Changes go live at once."
      actions={<Button icon={Plus} label="New terpene" onClick={() => openEditor()} />}
    >
      <DataTable
        label="Terpenes"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={{
          icon: Citrus,
          title: 'No terpenes yet',
          message: 'Add the first one to start the aroma wheel.',
        }}
      />
    </PageFrame>
  );
}
