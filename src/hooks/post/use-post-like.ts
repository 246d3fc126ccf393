import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Post } from '@/dtos';
import { useOutbox, useQueuedChange } from '@/outbox/use-outbox';
import { showErrorToast } from '@/services/error-toast';

/** Returns the post's like state with any queued like applied, and a function that changes it. */
export function usePostLike(post: Post) {
  const outbox = useOutbox();
  const queuedLike = useQueuedChange('like', ({ postId }) => postId === post.id);
  const liked = queuedLike?.liked ?? post.liked;

  function setLiked(nextLiked: boolean) {
    if (nextLiked) void impactAsync(ImpactFeedbackStyle.Light);
    if (nextLiked === liked) return;
    outbox.enqueue('like', { postId: post.id, liked: nextLiked }).catch(showErrorToast);
  }

  return { liked, likeCount: post.likeCount + Number(liked) - Number(post.liked), setLiked };
}
