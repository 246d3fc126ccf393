import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Resolves once the fetches now running under `keyPrefix` have settled. Await it between a write and its
 * cache update: a fetch that began before the write would overwrite the update with older data.
 */
export async function waitForRunningFetches(queryClient: QueryClient, keyPrefix: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: keyPrefix, fetchStatus: 'fetching' });
  await Promise.allSettled(queries.flatMap((query) => query.promise ?? []));
}
