import type { StaticScreenProps } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';

import { Screen, ScreenHeader } from '@/components/containers';
import { PeopleList } from '@/components/people/PeopleList';
import { EmptyState } from '@/components/ui';
import { usePostLikers } from '@/queries/post/use-post-lists';

/** The members who like a post. */
export function PostLikersScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const query = usePostLikers(route.params.postId);

  return (
    <Screen>
      <ScreenHeader title="Likes" />
      <PeopleList
        query={query}
        empty={
          <EmptyState
            icon={Heart}
            title="No likes yet"
            message="Tap the heart on the post to be the first."
          />
        }
      />
    </Screen>
  );
}
