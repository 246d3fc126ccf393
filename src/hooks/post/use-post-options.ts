import { useRoute } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import type { Post } from '@/dtos';
import { createBlockAction, createReportAction, listEditActions } from '@/hooks/common-sheet-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeletePost } from '@/queries/post/use-delete-post';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

/** Returns the entries of a post's options menu. */
export function usePostOptions(post: Post): SheetAction[] {
  const me = useMe();
  const navigation = useAppNavigation();
  const isPostScreen = useRoute().name === 'Post';
  const blockMember = useBlockMember();
  const { mutateAsync: deletePost } = useDeletePost();

  const confirmDeletion = () =>
    runConfirmedAction({
      title: 'Delete this post?',
      message: 'Its likes and comments go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Post deleted',
      async action() {
        await deletePost(post.id);
        if (isPostScreen && navigation.isFocused()) navigation.goBack();
      },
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
