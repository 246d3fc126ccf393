import type { StaticScreenProps } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import { Screen, ScreenHeader } from '@/components/containers';
import { PeopleList } from '@/components/people/PeopleList';
import { ChipRow, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFollows } from '@/queries/people/use-people';
import type { FollowList } from '@/services/people.service';

const LIST_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

const EMPTY_TEXTS = {
  followers: { title: 'No followers yet', message: 'Members who follow this profile will show up here.' },
  following: {
    title: 'Not following anyone yet',
    message: 'Members and brands that this profile follows will show up here.',
  },
};

/** A member's followers, and those whom the member follows. */
export function FollowsScreen({
  route,
}: StaticScreenProps<{ userId: string; displayName: string; list: FollowList }>) {
  const navigation = useAppNavigation();
  const [list, setList] = useState(route.params.list);
  const query = useFollows(route.params.userId, list);
  const findAction = { label: 'Find people', onPress: () => navigation.navigate('FindPeople') };

  return (
    <Screen>
      <ScreenHeader title={route.params.displayName} />
      <ChipRow options={LIST_OPTIONS} value={list} onChange={setList} className="mb-2" />
      <PeopleList
        key={list}
        query={query}
        empty={<EmptyState icon={UsersRound} action={findAction} {...EMPTY_TEXTS[list]} />}
      />
    </Screen>
  );
}
