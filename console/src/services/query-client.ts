import { QueryClient } from '@tanstack/react-query';

import { isApiError } from '@/services/api-error';

/** The console's cache. Offline, a query fails with a message instead of pausing. */
export const queryClient = new QueryClient({
  defaultOptions: {
    mutations: { networkMode: 'always' },
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount === 0 && isApiError(error) && error.isTransient,
    },
  },
});
