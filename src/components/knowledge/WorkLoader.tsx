import type { UseQueryResult } from '@tanstack/react-query';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { WorkSkeleton } from '@/components/skeleton/WorkSkeleton';
import { EmptyState } from '@/components/ui';
import type { WorkKind } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { capitalise } from '@/utils/capitalise';

interface WorkLoaderProps<Work> {
  kind: WorkKind;
  query: UseQueryResult<Work | null>;
  children: (work: Work) => ReactNode;
}

/** Renders a loaded article or recipe, or else a whole screen with its loading, error or unavailable state. */
export function WorkLoader<Work>({ kind, query, children }: WorkLoaderProps<Work>): ReactNode {
  const navigation = useAppNavigation();
  if (query.data) return children(query.data);

  return (
    <ScrollScreen header={<ScreenHeader title={capitalise(kind)} />}>
      <QueryView query={query} skeleton={<WorkSkeleton />}>
        {() => (
          <EmptyState
            icon={BookX}
            title={`This ${kind} isn’t available`}
            message="Its author or the editors may have taken it down."
            action={{ label: 'Search for another', onPress: () => navigation.replace('KnowledgeSearch') }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
