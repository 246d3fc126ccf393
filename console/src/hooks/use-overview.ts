import { useQuery } from '@tanstack/react-query';

import { api } from '@console/services/api';

const REFETCH_INTERVAL_MS = 30_000;

/** Loads the queue sizes and keeps them current. */
export function useOverview() {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => api.get('/staff/overview'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Loads the first page of open cases, most urgent first. */
export function useNextCases() {
  return useQuery({
    queryKey: ['next-cases'],
    queryFn: () => api.get('/staff/cases'),
    gcTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
