import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, ScreenHeader } from '@/components/containers';
import { PostListSkeleton } from '@/components/skeleton/PostListSkeleton';
import { EmptyState, ErrorState } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePost } from '@/queries/post/use-post';

/** Renders `children` with the post, or a whole screen while it is loading, failed or unavailable. */
export function PostLoader({ postId, children }: { postId: string; children: (post: Post) => ReactNode }) {
  const navigation = useAppNavigation();
  const { data: post, isPending, isLoadingError, refetch } = usePost(postId);
  if (post) return children(post);

  return (
    <Screen>
      <ScreenHeader title="Post" />
      <View className="flex-1 overflow-hidden px-4">
        {isPending && <PostListSkeleton cardCount={1} />}
        {isLoadingError && <ErrorState onRetry={() => void refetch()} />}
        {post === null && (
          <EmptyState
            icon={ImageOff}
            title="This post isn’t available"
            message="It may have been deleted, or it isn’t shared with you."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </View>
    </Screen>
  );
}
