import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { Person, Relationship } from '@/dtos';
import { postKeys } from '@/queries/post/post-keys';
import { storyKeys } from '@/queries/story/story-keys';
import { showErrorToast } from '@/services/error-toast';
import { addBuddy, followUser, removeBuddy, unfollowUser } from '@/services/relationship.service';

import { updateCachedRelationship } from './person-cache';
import { personKeys } from './person-keys';

interface RelationshipChange {
  expected: Partial<Relationship>;
  sendRequest: (userId: string) => Promise<Relationship>;
}

/** Caches a relationship that the server has stored, and invalidates the queries that depend on it. */
export function applyStoredRelationship(queryClient: QueryClient, userId: string, stored: Relationship) {
  updateCachedRelationship(queryClient, userId, stored);
  // An open list of follows or suggestions keeps its rows, so that a mistaken press can be undone.
  void queryClient.invalidateQueries({ queryKey: personKeys.lists, refetchType: 'none' });
  for (const queryKey of [personKeys.buddyLists, personKeys.details, postKeys.lists, storyKeys.all])
    void queryClient.invalidateQueries({ queryKey });
}

/** Changes the follow and buddy relation with a member optimistically, and rolls back on failure. */
export function useRelationship({ user, relationship }: Person) {
  const queryClient = useQueryClient();
  const mutationKey = ['relationship', user.id];

  const { mutate } = useMutation({
    mutationKey,
    // The scope sends the changes for one member in the order of the presses.
    scope: { id: `relationship:${user.id}` },
    mutationFn: ({ sendRequest }: RelationshipChange) => sendRequest(user.id),
    onMutate: ({ expected }) => {
      updateCachedRelationship(queryClient, user.id, expected);
      return relationship;
    },
    onError: (error, _change, previous) => {
      if (previous) updateCachedRelationship(queryClient, user.id, previous);
      showErrorToast(error);
    },
    onSuccess: (stored) => {
      const hasLaterChange = queryClient.isMutating({ mutationKey }) > 1;
      if (!hasLaterChange) applyStoredRelationship(queryClient, user.id, stored);
    },
  });

  return {
    setFollowing: (following: boolean) =>
      mutate({ expected: { following }, sendRequest: following ? followUser : unfollowUser }),
    addBuddy: () =>
      mutate({
        expected: { buddy: relationship.buddy === 'incoming' ? 'accepted' : 'outgoing' },
        sendRequest: addBuddy,
      }),
    removeBuddy: () => mutate({ expected: { buddy: 'none' }, sendRequest: removeBuddy }),
  };
}
