import type { StaticScreenProps } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Hash from 'lucide-react-native/icons/hash';

import { Screen, ScreenHeader } from '@/components/containers';
import { PostList } from '@/components/post/PostList';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useHashtagPosts } from '@/queries/post/use-post-lists';

/** The posts that carry one hashtag, newest first. */
export function HashtagScreen({ route }: StaticScreenProps<{ tag: string }>) {
  const { tag } = route.params;
  const navigation = useAppNavigation();
  const query = useHashtagPosts(tag);

  return (
    <Screen>
      <ScreenHeader title={`#${tag}`} />
      <PostList
        query={query}
        empty={
          <EmptyState
            icon={Hash}
            title="No posts with this hashtag"
            message="Add it to a caption to be the first."
            action={{ label: 'Create a post', icon: Camera, onPress: () => navigation.navigate('NewPost') }}
          />
        }
      />
    </Screen>
  );
}
