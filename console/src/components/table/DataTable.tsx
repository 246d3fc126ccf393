import type { UseQueryResult } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Page } from '@/dtos';
import { Button } from '@console/components/ui/Button';
import { Card } from '@console/components/ui/Card';
import { EmptyState, QueryView, type EmptyStateProps } from '@console/components/ui/States';
import { useListParams } from '@console/hooks/use-list';

import { SearchField } from './SearchField';
import { Pager, Table, type TableProps } from './Table';

interface ListViewProps<Row> {
  /** Names the rows in the plural, such as "Reports". */
  label: string;
  list: UseQueryResult<Page<Row>>;
  filters?: ReactNode;
  empty: EmptyStateProps;
}

/** The search, filters, paging and states around the rows of `useList`. */
export function ListView<Row>({
  label,
  list,
  filters,
  empty,
  children,
}: ListViewProps<Row> & { children: (rows: Row[]) => ReactNode }) {
  const { query, cursors, setParam, setCursors } = useListParams();
  const noMatch: EmptyStateProps = {
    icon: SearchX,
    title: 'Nothing found',
    message: `Nothing here matches “${query}”.`,
    action: <Button variant="secondary" label="Clear search" onClick={() => setParam('query', '')} />,
  };

  return (
    <>
      <div className="flex flex-wrap items-center gap-2">
        <SearchField label={`Search ${label.toLowerCase()}`} />
        <div className="flex flex-wrap gap-2">{filters}</div>
      </div>
      <QueryView query={list}>
        {({ items, nextCursor }) => (
          <div aria-busy={list.isPlaceholderData} className="space-y-4 aria-busy:opacity-60">
            {items.length > 0 ? (
              children(items)
            ) : (
              <Card>
                <EmptyState {...(query ? noMatch : empty)} />
              </Card>
            )}
            <Pager
              pageIndex={cursors.length}
              hasNextPage={nextCursor !== null}
              onPrevious={() => setCursors(cursors.slice(0, -1))}
              onNext={() => nextCursor && !list.isPlaceholderData && setCursors([...cursors, nextCursor])}
            />
          </div>
        )}
      </QueryView>
    </>
  );
}

/** A ListView whose rows are a table. */
export function DataTable<Row>({ columns, getRowKey, ...props }: ListViewProps<Row> & TableProps<Row>) {
  return (
    <ListView {...props}>
      {(rows) => <Table label={props.label} columns={columns} getRowKey={getRowKey} rows={rows} />}
    </ListView>
  );
}
