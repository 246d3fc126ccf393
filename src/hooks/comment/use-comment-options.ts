import Trash from 'lucide-react-native/icons/trash';

import type { Comment } from '@/dtos';
import { createBlockAction, createCopyAction, createReportAction } from '@/hooks/common-sheet-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useDeleteComment } from '@/queries/comment/use-comments';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

/** Returns the entries of the options menu of a comment on a post by `postAuthorId`. */
export function useCommentOptions(comment: Comment, postAuthorId: string): SheetAction[] {
  const me = useMe();
  const blockMember = useBlockMember();
  const { mutateAsync: deleteComment } = useDeleteComment();
  const { author } = comment;

  const confirmDeletion = () =>
    runConfirmedAction({
      title: 'Delete this comment?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Comment deleted',
      action: () => deleteComment(comment),
    });

  const options: SheetAction[] = [createCopyAction(comment.text)];
  if (author.id === me.id || postAuthorId === me.id) {
    options.push({ label: 'Delete comment', icon: Trash, destructive: true, onPress: confirmDeletion });
  }
  if (author.id !== me.id) {
    options.push(
      createReportAction({ kind: 'comment', id: comment.id, author }),
      createBlockAction(author, blockMember),
    );
  }
  return options;
}
