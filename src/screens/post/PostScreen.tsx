import type { StaticScreenProps } from '@react-navigation/native';

import { CommentThread } from '@/components/comment/CommentThread';
import { PostLoader } from '@/components/post/PostLoader';

/** One post with its comments. */
export function PostScreen({ route }: StaticScreenProps<{ postId: string }>) {
  return <PostLoader postId={route.params.postId}>{(post) => <CommentThread post={post} />}</PostLoader>;
}
