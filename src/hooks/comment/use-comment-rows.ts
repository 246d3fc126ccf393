import type { Comment } from '@/dtos';
import type { OutboxItem } from '@/outbox/registry';
import { useOutboxItems } from '@/outbox/use-outbox';
import { useComments } from '@/queries/comment/use-comments';
import { flattenPages } from '@/queries/paged';

/** A stored comment, or an own one that is still in the outbox. */
export type CommentRowItem = Comment | OutboxItem<'comment'>;

/** Returns a post's queued and stored comments, newest first and each once. */
export function useCommentRows(postId: string) {
  const query = useComments(postId);
  const comments = flattenPages(query.data);
  const storedClientIds = new Set(comments.map(({ clientId }) => clientId));
  const queuedItems = useOutboxItems('comment', (payload) => payload.postId === postId)
    .filter(({ id }) => !storedClientIds.has(id))
    .reverse();
  const rows: CommentRowItem[] = [...queuedItems, ...comments];
  return { query, rows };
}
