import type { QueryClient } from '@tanstack/react-query';

import type { Person, Relationship } from '@/dtos';
import { updateCachedActors } from '@/queries/notification/notification-cache';
import { updateCachedItems } from '@/queries/paged';

import { personKeys } from './person-keys';

/** Applies `change` to the relationship with a member in every cached list and profile. */
export function updateCachedRelationship(
  queryClient: QueryClient,
  userId: string,
  change: Partial<Relationship>,
) {
  const updatePerson = (person: Person): Person =>
    person.user.id === userId ? { ...person, relationship: { ...person.relationship, ...change } } : person;

  updateCachedItems(queryClient, personKeys.lists, updatePerson);
  updateCachedActors(queryClient, updatePerson);
  queryClient.setQueriesData<Person>(
    { queryKey: personKeys.details },
    (person) => person && updatePerson(person),
  );
}
