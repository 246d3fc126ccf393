import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { CaseActionInput } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { decideCase, getCase, listCases, type CaseFilter } from '@/services/moderation.service';

// Cases hold reported content and name reporters, so they must never be persisted.
const caseKeys = {
  all: ['cases'],
  list: (filter: CaseFilter) => ['cases', 'list', filter],
  detail: (caseId: string) => ['cases', 'detail', caseId],
};

/** Loads the moderation queue. */
export function useCases(filter: CaseFilter) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: caseKeys.list(filter),
      fetchPage: (cursor, signal) => listCases(filter, cursor, signal),
    }),
    staleTime: 0,
  });
}

/** Loads one case, anew each time that it opens. */
export function useCase(caseId: string) {
  return useQuery({
    queryKey: caseKeys.detail(caseId),
    queryFn: ({ signal }) => getCase(caseId, signal),
    staleTime: 0,
  });
}

/** Decides a case. Its content or author can be on any screen, so every query is invalidated. */
export function useDecideCase(caseId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: CaseActionInput) => decideCase(caseId, input),
    onSuccess(detail) {
      queryClient.setQueryData(caseKeys.detail(caseId), detail);
      void queryClient.invalidateQueries();
    },
    // Another moderator may have been faster.
    onError: () => void queryClient.invalidateQueries({ queryKey: caseKeys.all }),
  });
}
