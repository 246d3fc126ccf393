import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Resolves once the fetches now running under `keyPrefix` have settled. Await it between a write and its
 * cache update: a fetch that began before the write would overwrite the update with older data.
 */
export async function waitForRunningFetches(queryClient: QueryClient, keyPrefix: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: keyPrefix, fetchStatus: 'fetching' });
  await Promise.allSettled(queries.flatMap((query) => query.promise ?? []));
}

/**
 * Runs the cache update of a mutation, whose screen cannot wait for running fetches: once now, and again
 * after the fetches under `keyPrefix` that could overwrite it. `updateCache` must be idempotent.
 */
export function applyCacheUpdate(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateCache: () => void,
): void {
  updateCache();
  if (queryClient.isFetching({ queryKey: keyPrefix }) > 0)
    void waitForRunningFetches(queryClient, keyPrefix).then(updateCache);
}
