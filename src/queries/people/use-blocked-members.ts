import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import type { Person } from '@/dtos';
import { pagedQueryOptions, removeCachedItems } from '@/queries/paged';
import { showErrorToast } from '@/services/error-toast';
import { listBlockedUsers } from '@/services/people.service';
import { unblockUser } from '@/services/relationship.service';

import { personKeys } from './person-keys';

/** Loads the members whom the signed-in member has blocked. */
export function useBlockedMembers() {
  return useInfiniteQuery(pagedQueryOptions({ queryKey: personKeys.blocked, fetchPage: listBlockedUsers }));
}

/** Lifts a block. The member's content can return anywhere, so every query is invalidated. */
export function useUnblockMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: unblockUser,
    onSuccess: (_result, userId) => {
      removeCachedItems<Person>(queryClient, personKeys.blocked, ({ user }) => user.id === userId);
      queryClient.removeQueries({
        queryKey: personKeys.details,
        predicate: ({ state }) => state.data === null,
      });
      void queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });
}
