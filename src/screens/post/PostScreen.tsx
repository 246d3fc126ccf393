import type { StaticScreenProps } from '@react-navigation/native';

import { CommentThread } from '@/components/comment/CommentThread';
import { PostLoader } from '@/components/post/PostLoader';

/** One post with its comments. */
export function PostScreen({ route }: StaticScreenProps<{ postId: string; startsAtComments?: boolean }>) {
  const { postId, startsAtComments = false } = route.params;
  return (
    <PostLoader postId={postId}>
      {(post) => <CommentThread post={post} startsAtComments={startsAtComments} />}
    </PostLoader>
  );
}
