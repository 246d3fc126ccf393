import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { PostGrid } from '@/components/post/PostGrid';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUserPosts } from '@/queries/post/use-post-lists';
import { useMe } from '@/stores/session.store';

import type { ProfileListProps } from './profile-props';

/** A member's post grid under a `header` that scrolls with it. */
export function MemberPosts({ userId, ...listProps }: ProfileListProps) {
  const navigation = useAppNavigation();
  const query = useUserPosts(userId);
  const isOwnProfile = useMe().id === userId;
  const createAction = {
    label: 'Create a post',
    icon: Camera,
    onPress: () => navigation.navigate('NewPost'),
  };

  return (
    <PostGrid
      {...listProps}
      query={query}
      showsOfflineBanner={false}
      empty={
        <EmptyState
          compact
          icon={Images}
          title="No posts yet"
          message={isOwnProfile ? 'Your posts will show up here.' : 'Their posts will show up here.'}
          action={isOwnProfile ? createAction : undefined}
        />
      }
    />
  );
}
