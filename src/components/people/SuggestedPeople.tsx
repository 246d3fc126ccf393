import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWindowDimensions, View } from 'react-native';

import { FollowThenHelloButton } from '@/components/chat/HelloButton';
import { PagedList } from '@/components/containers';
import { PersonCardsSkeleton } from '@/components/skeleton/PersonCardsSkeleton';
import { Button, EmptyState, SectionHeading } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareInviteLink } from '@/queries/invite/use-invite';
import { useSuggestions, type SuggestedPerson } from '@/queries/people/use-suggestions';

import { BuddyRequestsCard } from './BuddyRequestsCard';
import { SuggestionCard } from './SuggestionCard';

/** Below this window width, at normal text size, a button beside the reason would leave it one word a line. */
const MIN_SINGLE_ROW_WIDTH = 360;

function SuggestionRow({ person }: { person: SuggestedPerson }) {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const controlProps =
    width / fontScale < MIN_SINGLE_ROW_WIDTH
      ? { children: <FollowThenHelloButton person={person} className="flex-1" /> }
      : { trailing: <FollowThenHelloButton person={person} /> };

  return (
    <SuggestionCard
      person={person}
      onPress={() => navigation.push('Profile', { handle: person.user.handle })}
      {...controlProps}
    />
  );
}

/** Suggested members, below the open requests and the ways to invite someone. */
export function SuggestedPeople() {
  const navigation = useAppNavigation();
  const query = useSuggestions();
  const { shareInviteLink, isSharing } = useShareInviteLink();

  return (
    <PagedList
      query={query}
      keyboardDismissMode="on-drag"
      keyExtractor={(person) => person.user.id}
      header={
        <View className="gap-3 pb-3">
          <BuddyRequestsCard />
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label="My code"
              icon={QrCode}
              variant="soft"
              className="grow"
              onPress={() => navigation.navigate('MyCode')}
            />
            <Button
              label="Invite link"
              icon={Link}
              variant="soft"
              className="grow"
              loading={isSharing}
              onPress={shareInviteLink}
            />
          </View>
          <SectionHeading title="Suggested for you" className="mt-1" />
        </View>
      }
      skeleton={<PersonCardsSkeleton />}
      empty={
        <EmptyState
          icon={UsersRound}
          title="No suggestions right now"
          message="Search for someone you know, or send them your invite link."
        />
      }
      renderItem={({ item }) => <SuggestionRow person={item} />}
    />
  );
}
