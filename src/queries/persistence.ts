import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { reportError } from '@/adapters/report-error';
import { openAccountStorage } from '@/stores/account-storage';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Increase it when a persisted response changes its shape. */
const CACHE_FORMAT_VERSION = 1;
// In characters of JSON. Android limits the size of AsyncStorage, and unsent items must always fit.
const MAX_RECORD_LENGTH = 250_000;
const MAX_CACHE_LENGTH = 1_500_000;

const infiniteDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Spread into a query's options to keep its data readable offline. A paged query keeps its first page. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

function createStoredQuery({ queryKey, state }: Query): StoredQuery {
  const paged = infiniteDataSchema.safeParse(state.data).data;
  const data = paged
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : state.data;
  return { queryKey, data, updatedAt: state.dataUpdatedAt };
}

/**
 * Creates the link between `queryClient` and the stored queries of `accountId`. TanStack's persisters do not fit:
 * one rewrites the whole cache as a single value, and the other misses `setQueryData` and has no size limit.
 * A full cache evicts the queries that match `isPinned` last.
 */
export function createQueryPersistence(
  queryClient: QueryClient,
  accountId: string,
  isPinned: (queryClient: QueryClient, query: Query) => boolean,
) {
  const queryCache = queryClient.getQueryCache();
  const storage = openAccountStorage<StoredQuery>({
    accountId,
    name: 'queries',
    version: CACHE_FORMAT_VERSION,
    isCache: true,
  });
  /** The length of each stored record by query hash, least recently written first. */
  const recordLengths = new Map<string, number>();

  function removeRecord(queryHash: string): void {
    if (recordLengths.delete(queryHash)) storage.remove(queryHash).catch(reportError);
  }

  function isPinnedRecord(queryHash: string): boolean {
    const query = queryCache.get(queryHash);
    return query !== undefined && isPinned(queryClient, query);
  }

  function evictOldestRecords(): void {
    let cacheLength = [...recordLengths.values()].reduce((sum, length) => sum + length, 0);
    for (const evictsPinned of [false, true]) {
      for (const [queryHash, length] of recordLengths) {
        if (cacheLength <= MAX_CACHE_LENGTH) return;
        if (!evictsPinned && isPinnedRecord(queryHash)) continue;
        removeRecord(queryHash);
        cacheLength -= length;
      }
    }
  }

  function writeRecord(query: Query): void {
    const record = createStoredQuery(query);
    const length = JSON.stringify(record).length;
    if (length > MAX_RECORD_LENGTH) return removeRecord(query.queryHash);

    recordLengths.delete(query.queryHash);
    recordLengths.set(query.queryHash, length);
    evictOldestRecords();
    if (recordLengths.has(query.queryHash)) storage.write(query.queryHash, record).catch(reportError);
  }

  return {
    /** Loads the stored queries as stale data, which shows at once and is fetched again when it is used. */
    async restore(): Promise<void> {
      const records = await storage.readAll();
      for (const record of records.sort((first, second) => first.updatedAt - second.updatedAt)) {
        const { queryKey, data, updatedAt } = record;
        const query = queryCache.build(queryClient, { queryKey, ...persistedQueryOptions });
        queryClient.setQueryData(queryKey, data, { updatedAt });
        query.invalidate();
        recordLengths.set(hashKey(queryKey), JSON.stringify(record).length);
      }
    },

    /** Stores every change of a persisted query, `setQueryData` included, until the returned function is called. */
    subscribe(): () => void {
      return queryCache.subscribe((event) => {
        const { query } = event;
        if (!query.meta?.isPersisted) return;
        if (event.type === 'removed' || query.state.data === undefined) removeRecord(query.queryHash);
        else if (event.type === 'updated' && event.action.type === 'success') writeRecord(query);
      });
    },
  };
}
