import type { ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';

import { Button } from '@console/components/ui/Button';
import { Hint } from '@console/components/ui/Text';

/** One column of a table. Columns without a width class share the remaining space. */
export interface Column<Row> {
  header: string;
  className?: string;
  /** Aligns the cell to the end, and shows the header only to screen readers. */
  isActions?: boolean;
  renderCell: (row: Row) => ReactNode;
}

/** What a table needs besides its rows. */
export interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  getRowKey: (row: Row) => string | number;
}

/** A table in a card. */
export function Table<Row>({ label, columns, getRowKey, rows }: TableProps<Row> & { rows: Row[] }) {
  return (
    <div className="shadow-card overflow-hidden rounded-card bg-surface">
      <table aria-label={label} className="w-full table-fixed text-left text-small">
        <thead>
          <tr>
            {columns.map(({ header, className, isActions }) => (
              <th
                key={header}
                scope="col"
                className={twJoin(
                  'px-2.5 pb-3 pt-4 font-semibold text-caption text-foreground-muted first:pl-5 last:pr-5',
                  className,
                )}
              >
                <span className={twJoin(isActions && 'sr-only')}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)} className="relative border-t border-border/50 hover:bg-background/70">
              {columns.map(({ header, className, isActions, renderCell }) => (
                <td
                  key={header}
                  className={twJoin(
                    'px-2.5 py-3 first:pl-5 last:pr-5',
                    isActions && 'whitespace-nowrap text-right',
                    className,
                  )}
                >
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface PagerProps {
  pageIndex: number;
  hasNextPage: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

/** Moves between the pages of a table. It renders nothing for a single page. */
export function Pager({ pageIndex, hasNextPage, onPrevious, onNext }: PagerProps) {
  if (pageIndex === 0 && !hasNextPage) return null;
  return (
    <nav aria-label="Pages" className="flex items-center justify-end gap-3">
      <Hint>Page {pageIndex + 1}</Hint>
      <Button compact variant="secondary" label="Previous" disabled={pageIndex === 0} onClick={onPrevious} />
      <Button compact variant="secondary" label="Next" disabled={!hasNextPage} onClick={onNext} />
    </nav>
  );
}
