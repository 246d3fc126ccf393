import { useInfiniteQuery } from '@tanstack/react-query';

import type { Page, Person } from '@/dtos';
import { flattenPages, pagedQueryOptions } from '@/queries/paged';
import { personKeys } from '@/queries/people/person-keys';
import { listBuddies } from '@/services/people.service';

async function fetchRemainingBuddies(cursor: string | undefined, signal: AbortSignal): Promise<Page<Person>> {
  const page = await listBuddies('accepted', cursor, signal);
  if (page.nextCursor === null) return page;
  const { items } = await fetchRemainingBuddies(page.nextCursor, signal);
  return { items: [...page.items, ...items], nextCursor: null };
}

/** Loads every buddy as one stored page, sorted by name, so that a picker can search them offline. */
export function useAllBuddies() {
  const query = useInfiniteQuery(
    pagedQueryOptions({
      queryKey: [...personKeys.lists, 'all-buddies'],
      fetchPage: fetchRemainingBuddies,
      isPersisted: true,
    }),
  );
  const buddies = flattenPages(query.data)
    .filter(({ relationship }) => relationship.buddy === 'accepted')
    .map(({ user }) => user)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return { query, buddies };
}
