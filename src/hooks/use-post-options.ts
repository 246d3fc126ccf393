import Trash from 'lucide-react-native/icons/trash';

import type { Post } from '@/dtos';
import { useDeletePost } from '@/queries/post/use-delete-post';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

import { createBlockAction, createReportAction, listEditActions } from './common-sheet-actions';
import { runConfirmedAction } from './run-confirmed-action';
import { useAppNavigation } from './use-app-navigation';
import { useBlockMember } from './use-block-member';

/** Returns the entries of a post's options menu. */
export function usePostOptions(post: Post): SheetAction[] {
  const me = useMe();
  const navigation = useAppNavigation();
  const blockMember = useBlockMember();
  const { mutateAsync: deletePost } = useDeletePost();

  const confirmDeletion = () =>
    runConfirmedAction({
      title: 'Delete this post?',
      message: 'Its likes and comments go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Post deleted',
      action: () => deletePost(post.id),
    });

  const authorOptions: SheetAction[] = [
    ...listEditActions(post.status, 'Edit post', () => navigation.navigate('EditPost', { postId: post.id })),
    { label: 'Delete post', icon: Trash, destructive: true, onPress: confirmDeletion },
  ];
  const readerOptions: SheetAction[] = [
    createReportAction({ kind: 'post', id: post.id, author: post.author }),
    createBlockAction(post.author, blockMember),
  ];
  return post.author.id === me.id ? authorOptions : readerOptions;
}
