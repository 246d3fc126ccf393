import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import type { Work, WorkStatus } from '@/dtos';
import { pagedQueryOptions, prependCachedItem, updateCachedItems } from '@/queries/paged';
import { listOwnWorks } from '@/services/writing.service';

const OWN_WORKS_KEY = ['own-works'];

const getListKey = (status?: WorkStatus) => [...OWN_WORKS_KEY, status ?? 'all'];

/** Loads the own works with `status`, or all, while `isActive`; the first page of all stays readable offline. */
export function useOwnWorks(status: WorkStatus | undefined, isActive: boolean) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: getListKey(status),
      fetchPage: (cursor, signal) => listOwnWorks(status, cursor, signal),
      isPersisted: status === undefined,
    }),
    enabled: isActive,
    // The editors can decide at any time.
    staleTime: 0,
  });
}

/** Runs `changeDraft` on a draft id and updates the lists. Changes run one at a time, so none overtakes a save. */
export function useWorkDraftMutation(changeDraft: (draftId: string) => Promise<Work | undefined>) {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'work-drafts' },
    mutationFn: changeDraft,
    onSuccess: (work) => {
      if (work) {
        updateCachedItems<Work>(queryClient, OWN_WORKS_KEY, (item) => (item.id === work.id ? work : item));
        prependCachedItem(queryClient, getListKey(), work);
      }
      void queryClient.invalidateQueries({ queryKey: OWN_WORKS_KEY });
    },
  });
}
