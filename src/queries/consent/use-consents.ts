import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Consent, ConsentKind } from '@/dtos';
import { persistedQueryOptions } from '@/queries/persistence';
import { listConsents, setConsent } from '@/services/consent.service';

const consentsQuery = queryOptions({
  queryKey: ['consents'],
  queryFn: ({ signal }) => listConsents(signal),
  ...persistedQueryOptions,
});

/** Loads the state of every consent, which stays readable offline. */
export function useConsents() {
  return useQuery(consentsQuery);
}

/** Loads the state of one consent, which stays readable offline. */
export function useConsent(kind: ConsentKind) {
  return useQuery({
    ...consentsQuery,
    select: (consents): Consent =>
      consents.find((consent) => consent.kind === kind) ?? { kind, granted: false },
  });
}

/** Grants or withdraws a consent. The cache changes only once the server has stored the decision. */
export function useSetConsent() {
  const queryClient = useQueryClient();
  const { queryKey } = consentsQuery;

  return useMutation({
    mutationFn: ({ kind, granted }: Pick<Consent, 'kind' | 'granted'>) => setConsent(kind, granted),
    onSuccess: (stored) => {
      queryClient.setQueryData(queryKey, (consents) =>
        consents?.map((consent) => (consent.kind === stored.kind ? stored : consent)),
      );
      // This also cancels a running fetch, which could still return the earlier decision.
      void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
    },
  });
}
