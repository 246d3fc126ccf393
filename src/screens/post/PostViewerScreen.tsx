import type { StaticScreenProps } from '@react-navigation/native';

import { PostLoader } from '@/components/post/PostLoader';
import { PostViewer } from '@/components/viewer/PostViewer';

/** A post's media in full screen, starting at `mediaIndex`. */
export function PostViewerScreen({ route }: StaticScreenProps<{ postId: string; mediaIndex: number }>) {
  const { postId, mediaIndex } = route.params;
  return (
    <PostLoader postId={postId}>
      {(post) => <PostViewer post={post} initialMediaIndex={mediaIndex} />}
    </PostLoader>
  );
}
