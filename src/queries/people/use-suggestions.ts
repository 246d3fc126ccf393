import { useInfiniteQuery } from '@tanstack/react-query';

import type { Page, Person } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { listSuggestions } from '@/services/profile.service';
import { useMe } from '@/stores/session.store';

import { personKeys } from './person-keys';

/** A suggestion in the shape that the cached member lists share. */
export interface SuggestedPerson extends Person {
  sharedInterests: string[];
}

async function fetchPage(creatorsOnly: boolean): Promise<Page<SuggestedPerson>> {
  const { items } = await listSuggestions(creatorsOnly);
  return {
    items: items.map(({ person, sharedInterests }) => ({ ...person, sharedInterests })),
    nextCursor: null,
  };
}

/** Loads the members suggested for the current interests, as a list of one page. */
export function useSuggestions({ creatorsOnly = false } = {}) {
  const { interests } = useMe();
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: personKeys.suggestions(interests, creatorsOnly),
      fetchPage: () => fetchPage(creatorsOnly),
    }),
  );
}
