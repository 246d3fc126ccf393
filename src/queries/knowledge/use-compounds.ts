import { useQuery } from '@tanstack/react-query';

import { persistedQueryOptions } from '@/queries/persistence';
import { listCannabinoids, listTerpenes } from '@/services/knowledge.service';

import { knowledgeKeys } from './knowledge-keys';

/** Loads every terpene in the order of the aroma wheel; the list stays readable offline. */
export function useTerpenes() {
  return useQuery({
    queryKey: knowledgeKeys.terpenes,
    queryFn: ({ signal }) => listTerpenes(signal),
    ...persistedQueryOptions,
  });
}

/** Loads every cannabinoid; the list stays readable offline. */
export function useCannabinoids() {
  return useQuery({
    queryKey: knowledgeKeys.cannabinoids,
    queryFn: ({ signal }) => listCannabinoids(signal),
    ...persistedQueryOptions,
  });
}
