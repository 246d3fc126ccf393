import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { pagedQueryOptions } from '@/queries/paged';
import { getPersonByHandle, searchPeople } from '@/services/people.service';

import { personKeys } from './person-keys';

/** Loads a member and the viewer's relationship to them. */
export function usePerson(handle: string) {
  return useQuery({
    queryKey: personKeys.detail(handle),
    queryFn: ({ signal }) => getPersonByHandle(handle, signal),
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
