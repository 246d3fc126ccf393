import { MapPin, Plus, Upload } from 'lucide-react';

import type { StaffSpot } from '@/dtos';
import { openDeleteDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { createActionsColumn } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import { FilterChips } from '@console/components/table/Filters';
import type { Column } from '@console/components/table/Table';
import { Button, ButtonLink } from '@console/components/ui/Button';
import { ModerationTag, Tag } from '@console/components/ui/Tag';
import { useList, useListFilter } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { openDialog } from '@console/stores/dialog.store';

import { SPOT_TYPE_OPTIONS, spotColumns } from './spot-columns';
import { SpotDialog } from './SpotDialog';

function getReasonReader(spot?: StaffSpot): string | undefined {
  return spot?.hasOwner ? 'The account that added it' : undefined;
}

function openEditor(spot?: StaffSpot) {
  openDialog(
    <SpotDialog
      id={spot?.id ?? crypto.randomUUID()}
      details={spot?.details}
      reasonReader={getReasonReader(spot)}
    />,
  );
}

const columns: Column<StaffSpot>[] = [
  ...spotColumns,
  {
    header: 'Status',
    className: 'w-28 max-xl:hidden',
    renderCell: ({ status }) =>
      status === 'visible' ? <Tag label="Visible" /> : <ModerationTag status={status} />,
  },
  createActionsColumn<StaffSpot>({
    getName: (row) => row.details.name,
    onEdit: openEditor,
    onDelete: (spot) =>
      openDeleteDialog(
        spot.details.name,
        'Its posts stay, without a spot.',
        (body) => api.post('/staff/spots/{id}/delete', { path: { id: spot.id }, body }),
        getReasonReader(spot),
      ),
  }),
];

/** The pharmacies and shops on the map. */
export function SpotsPage() {
  const type = useListFilter('type', SPOT_TYPE_OPTIONS);
  const list = useList(['spots', type.value], (params) =>
    api.get('/staff/spots', { query: { ...params, type: type.value } }),
  );
  return (
    <PageFrame
      title="Spots"
      subtitle="The pharmacies and shops on the map."
      actions={
        <>
          <ButtonLink variant="secondary" icon={Upload} to="/spots/import" label="Import CSV" />
          <Button icon={Plus} label="New spot" onClick={() => openEditor()} />
        </>
      }
    >
      <DataTable
        label="Spots"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        filters={<FilterChips label="Type" emptyLabel="All" filter={type} />}
        empty={{
          icon: MapPin,
          title: 'No spots yet',
          message: 'Add one, or import a list from a spreadsheet.',
        }}
      />
    </PageFrame>
  );
}
