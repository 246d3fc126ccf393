import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { BuddyList, Profile } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { persistedQueryOptions } from '@/queries/persistence';
import {
  getProfile,
  listBuddies,
  listFollows,
  searchPeople,
  type FollowList,
} from '@/services/people.service';
import { useMe } from '@/stores/session.store';

import { personKeys } from './person-keys';

/** Loads a member's profile; the own one stays readable offline. */
export function useProfile(handle: string) {
  const isOwnProfile = useMe().handle === handle;
  return useQuery<Profile | null>({
    queryKey: personKeys.detail(handle),
    queryFn: ({ signal }) => getProfile(handle, signal),
    ...(isOwnProfile && persistedQueryOptions),
  });
}

/** Loads a member's followers, or those whom the member follows. */
export function useFollows(userId: string, list: FollowList) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: personKeys.follows(userId, list),
      fetchPage: (cursor, signal) => listFollows(userId, list, cursor, signal),
    }),
  );
}

/** Loads the own buddies or open requests, and again every `refetchInterval` ms if that is given. */
export function useBuddies(state: BuddyList, refetchInterval?: number) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: personKeys.buddies(state),
      fetchPage: (cursor, signal) => listBuddies(state, cursor, signal),
    }),
    // A notification opens these lists, so they must include what it announced.
    staleTime: 0,
    refetchInterval,
  });
}

/** Searches members; the previous results stay while a changed `query` loads. */
export function usePeopleSearch(query: string) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: personKeys.search(query),
      fetchPage: (cursor, signal) => searchPeople(query, cursor, signal),
    }),
    placeholderData: keepPreviousData,
  });
}
