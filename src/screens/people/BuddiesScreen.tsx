import type { StaticScreenProps } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { BuddyCard } from '@/components/people/BuddyCard';
import { NoBuddiesState } from '@/components/people/NoBuddiesState';
import { ChipRow, IconButton, type ChipOption } from '@/components/ui';
import type { BuddyList } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { flattenPages } from '@/queries/paged';
import { useBuddies } from '@/queries/people/use-people';
import { useThemeColors } from '@/theme';

const EMPTY_TEXTS = {
  accepted: {
    title: 'No buddies yet',
    message: 'Buddies are people you know and trust. Scan a friend’s code or send your invite link.',
  },
  incoming: { title: 'No open requests', message: 'When someone asks to be your buddy, you decide here.' },
  outgoing: { title: 'No sent requests', message: 'Requests you send wait here until they’re accepted.' },
};

function BuddyLists({ initialList }: { initialList: BuddyList }) {
  const { accent } = useThemeColors();
  const [list, setList] = useState(initialList);
  const query = useBuddies(list);
  const hasRequests = flattenPages(useBuddies('incoming').data).length > 0;
  const options: ChipOption<BuddyList>[] = [
    { value: 'accepted', label: 'Buddies' },
    {
      value: 'incoming',
      label: 'Requests',
      dotColor: hasRequests && list !== 'incoming' ? accent : undefined,
    },
    { value: 'outgoing', label: 'Sent' },
  ];

  return (
    <>
      <ChipRow options={options} value={list} onChange={setList} className="mb-2" />
      <PagedList
        key={list}
        query={query}
        // An answered row leaves at once, and returns if the answer could not be sent.
        items={flattenPages(query.data).filter(({ relationship }) => relationship.buddy === list)}
        keyExtractor={(person) => person.user.id}
        empty={<NoBuddiesState {...EMPTY_TEXTS[list]} />}
        renderItem={({ item }) => <BuddyCard person={item} />}
      />
    </>
  );
}

/** The own buddies, and the requests in both directions. */
export function BuddiesScreen({ route }: StaticScreenProps<{ list?: 'incoming' } | undefined>) {
  const navigation = useAppNavigation();
  const initialList = route.params?.list === 'incoming' ? 'incoming' : 'accepted';

  return (
    <Screen>
      <ScreenHeader
        title="Buddies"
        actions={
          <IconButton
            icon={UserRoundPlus}
            label="Find people"
            onPress={() => navigation.navigate('FindPeople')}
          />
        }
      />
      <BuddyLists key={initialList} initialList={initialList} />
    </Screen>
  );
}
