import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';

import { EmptyState } from '@/components/ui';
import type { Feed } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Says why `feed` has no posts and what fills it. */
export function FeedEmptyState({ feed, onFeedChange }: { feed: Feed; onFeedChange: (feed: Feed) => void }) {
  const navigation = useAppNavigation();
  const openPersonalisedFeed = () => onFeedChange('personalised');

  switch (feed) {
    case 'personalised':
      return (
        <EmptyState
          icon={Images}
          title="Nothing here yet"
          message="Share a photo or a video and start the conversation."
          action={{ label: 'Create a post', icon: Camera, onPress: () => navigation.navigate('NewPost') }}
        />
      );
    case 'buddies':
      return (
        <EmptyState
          icon={UsersRound}
          title="No buddy posts yet"
          message="Buddies are people you know and trust. Their posts will show up here."
          action={{ label: 'Meet the community', icon: Compass, onPress: openPersonalisedFeed }}
        />
      );
    case 'creators':
      return (
        <EmptyState
          icon={Sparkles}
          title="No creator posts yet"
          message="Follow authors and brands you like. Their posts will show up here."
          action={{ label: 'Discover creators', icon: Compass, onPress: openPersonalisedFeed }}
        />
      );
  }
}
