import { Check } from 'lucide-react';
import { useState } from 'react';

import type { SpotImport, SpotImportRow } from '@/dtos';
import { pluralise } from '@/utils/format';
import { Pager, Table, type Column } from '@console/components/table/Table';
import { Button } from '@console/components/ui/Button';
import { Notice } from '@console/components/ui/Notice';
import { Tag } from '@console/components/ui/Tag';
import { Hint } from '@console/components/ui/Text';

import { spotColumns } from './spot-columns';

const PAGE_SIZE = 50;

const columns: Column<SpotImportRow>[] = [
  { header: 'Row', className: 'w-16', renderCell: (row) => row.rowNumber },
  ...spotColumns,
  {
    header: 'Result',
    className: 'w-28',
    renderCell: (row) => (row.isDuplicate ? <Tag label="Duplicate" /> : <Tag label="New" tone="primary" />),
  },
];

/** The rows of a file as the server read them, with the button that imports them. */
export function ImportPreview({ preview, onImport }: { preview: SpotImport; onImport: () => void }) {
  const { rows, newCount, duplicateCount, ignoredColumns } = preview;
  const [pageIndex, setPageIndex] = useState(0);
  const endIndex = (pageIndex + 1) * PAGE_SIZE;

  return (
    <>
      <div className="flex items-center justify-between gap-4">
        <div>
          <h2 className="font-semibold text-heading">Preview</h2>
          <Hint>
            {pluralise(newCount, 'new spot')}, {pluralise(duplicateCount, 'duplicate')} to skip. Nothing is
            saved yet.
          </Hint>
        </div>
        <Button
          icon={Check}
          label={newCount > 0 ? `Import ${pluralise(newCount, 'spot')}` : 'Nothing to import'}
          disabled={newCount === 0}
          onClick={onImport}
        />
      </div>
      {ignoredColumns.length > 0 && (
        <Notice tone="accent">These columns are ignored: {ignoredColumns.join(', ')}</Notice>
      )}
      <Table
        label="Rows of the file"
        columns={columns}
        rows={rows.slice(endIndex - PAGE_SIZE, endIndex)}
        getRowKey={(row) => row.rowNumber}
      />
      <Pager
        pageIndex={pageIndex}
        hasNextPage={endIndex < rows.length}
        onPrevious={() => setPageIndex(pageIndex - 1)}
        onNext={() => setPageIndex(pageIndex + 1)}
      />
    </>
  );
}
