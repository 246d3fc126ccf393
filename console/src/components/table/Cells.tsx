import { Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { IconButton } from '@console/components/ui/Button';

import type { Column } from './Table';

interface TitleCellProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Makes the whole row a link. */
  to?: string;
}

/** The first cell of a row. */
export function TitleCell({ title, subtitle, leading, to }: TitleCellProps) {
  const { pathname, search } = useLocation();
  return (
    <div className="flex min-w-0 items-center gap-3">
      {leading}
      <div className="min-w-0">
        <div className="line-clamp-2 font-semibold text-body">
          {to ? (
            <Link
              to={to}
              state={{ pathname, search }}
              className="after:absolute after:inset-0 focus-visible:outline-none focus-visible:after:rounded-media focus-visible:after:ring-2 focus-visible:after:ring-inset focus-visible:after:ring-primary"
            >
              {title}
            </Link>
          ) : (
            title
          )}
        </div>
        {subtitle && <div className="truncate text-small text-foreground-muted">{subtitle}</div>}
      </div>
    </div>
  );
}

interface RowActions<Row> {
  getName: (row: Row) => string;
  onEdit: (row: Row) => void;
  onDelete: (row: Row) => void;
}

/** Builds the last column of an editable table. */
export function createActionsColumn<Row>({ getName, onEdit, onDelete }: RowActions<Row>): Column<Row> {
  return {
    header: 'Actions',
    className: 'w-32',
    isActions: true,
    renderCell: (row) => (
      <>
        <IconButton icon={Pencil} label={`Edit ${getName(row)}`} onClick={() => onEdit(row)} />
        <IconButton icon={Trash2} label={`Delete ${getName(row)}`} onClick={() => onDelete(row)} />
      </>
    ),
  };
}
