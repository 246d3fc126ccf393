import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState, ErrorState, type EmptyStateProps } from '@/components/ui';
import { isNotFoundError } from '@/services/api-error';

const DEFAULT_NOT_FOUND: EmptyStateProps = {
  icon: SearchX,
  title: 'Not available',
  message: 'It may have been deleted, or it isn’t shared with you.',
};

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactNode;
  notFound?: Partial<EmptyStateProps>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error, offline or not-found state. */
export function QueryView<Data>({ query, skeleton, notFound, children }: QueryViewProps<Data>): ReactNode {
  // Checked before the data, so that a cached copy of deleted or hidden content is not shown.
  if (isNotFoundError(query.error)) return <EmptyState {...DEFAULT_NOT_FOUND} {...notFound} />;
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) return <ErrorState onRetry={() => query.refetch()} />;
  return skeleton;
}
