import type { StaticScreenProps } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';

import { EditPostForm } from '@/components/composer/EditPostForm';
import { MediaRowSkeleton } from '@/components/composer/MediaRowSkeleton';
import { QueryView, Screen, ScreenHeader } from '@/components/containers';
import { EmptyState } from '@/components/ui';
import { usePost } from '@/queries/post/use-post';
import { PostScreen } from '@/screens/post/PostScreen';
import { useMe } from '@/stores/session.store';

const TITLE = 'Edit post';

/** Loads an own post and shows its edit form. A link to another member's post shows that post. */
export function EditPostScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const me = useMe();
  const query = usePost(route.params.postId);
  if (query.data && query.data.author.id !== me.id) return <PostScreen route={route} />;
  if (query.data) return <EditPostForm title={TITLE} post={query.data} />;

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <QueryView query={query} skeleton={<MediaRowSkeleton />}>
        {() => (
          <EmptyState
            icon={ImageOff}
            title="This post is gone"
            message="It was deleted, so there’s nothing to edit."
          />
        )}
      </QueryView>
    </Screen>
  );
}
