import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Resolves once the fetches now running under `keyPrefix` have settled. Await it between a write and its
 * cache update: a fetch that began before the write would overwrite the update with older data.
 */
export function waitForRunningFetches(queryClient: QueryClient, keyPrefix: QueryKey): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: keyPrefix, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}
