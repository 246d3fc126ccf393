import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import { NoBuddiesState } from '@/components/people/NoBuddiesState';
import { EmptyState } from '@/components/ui';
import type { Feed } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Says why `feed` has no posts and what fills it. */
export function FeedEmptyState({ feed }: { feed: Feed }) {
  const navigation = useAppNavigation();

  switch (feed) {
    case 'personalised':
      return (
        <EmptyState
          icon={Images}
          title="Nothing here yet"
          message="Share a photo or a video and start the conversation."
          action={{ label: 'Create a post', icon: Camera, onPress: () => navigation.navigate('NewPost') }}
          secondaryAction={{ label: 'See who’s here', onPress: () => navigation.navigate('FindPeople') }}
        />
      );
    case 'buddies':
      return (
        <NoBuddiesState
          title="No buddy posts yet"
          message="Scan a friend’s code or send your invite link. Their posts will show up here."
        />
      );
    case 'creators':
      return (
        <EmptyState
          icon={Sparkles}
          title="No creator posts yet"
          message="Follow authors and brands you like. Their posts will show up here."
          action={{
            label: 'Discover creators',
            icon: UserRoundSearch,
            onPress: () => navigation.navigate('FindCreators'),
          }}
        />
      );
  }
}
