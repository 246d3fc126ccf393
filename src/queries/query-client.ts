import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** Creates the query client of one account. */
export function createQueryClient(): QueryClient {
  // With networkMode 'always' nothing pauses: offline, a request fails at once and cached data stays.
  // The HTTP client does the retrying.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
