import type { ReactNode } from 'react';

import { FollowThenHelloButton } from '@/components/chat/HelloButton';
import { PagedList, type PagedQuery } from '@/components/containers';
import { UserRow } from '@/components/ui';
import type { Person } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

/** Paged members with a follow button each; a row opens its profile. */
export function PeopleList({ query, empty }: { query: PagedQuery<Person>; empty: ReactNode }) {
  const navigation = useAppNavigation();
  const me = useMe();

  return (
    <PagedList
      query={query}
      empty={empty}
      keyboardDismissMode="on-drag"
      keyExtractor={(person) => person.user.id}
      renderItem={({ item: person }) => (
        <UserRow
          user={person.user}
          trailing={
            person.user.id !== me.id && <FollowThenHelloButton person={person} className="min-w-[100px]" />
          }
          onPress={() => navigation.push('Profile', { handle: person.user.handle })}
        />
      )}
    />
  );
}
