import type { StaticScreenProps } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { FollowButton } from '@/components/people/FollowButton';
import { RowSkeleton } from '@/components/skeleton';
import { EmptyState, UserRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePostLikers } from '@/queries/post/use-post-lists';
import { useMe } from '@/stores/session.store';

/** The members who like a post. */
export function PostLikersScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const navigation = useAppNavigation();
  const me = useMe();
  const query = usePostLikers(route.params.postId);

  return (
    <Screen>
      <ScreenHeader title="Likes" />
      <PagedList
        query={query}
        keyExtractor={(person) => person.user.id}
        skeleton={<RowSkeleton />}
        empty={
          <EmptyState
            icon={Heart}
            title="No likes yet"
            message="Tap the heart on the post to be the first."
          />
        }
        renderItem={({ item: person }) => (
          <UserRow
            user={person.user}
            trailing={person.user.id !== me.id && <FollowButton person={person} />}
            onPress={() => navigation.push('Profile', { handle: person.user.handle })}
          />
        )}
      />
    </Screen>
  );
}
