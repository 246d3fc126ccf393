import { useQuery } from '@tanstack/react-query';

import { persistedQueryOptions } from '@/queries/persistence';
import { getOperator } from '@/services/operator.service';

/** Loads the operator's contact details, which a signed-in member can also read offline. */
export function useOperator() {
  return useQuery({ queryKey: ['operator'], queryFn: getOperator, ...persistedQueryOptions });
}
