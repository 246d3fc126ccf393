import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Pressable, View } from 'react-native';

import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { IconButton, Text } from '@/components/ui';
import type { Comment } from '@/dtos';
import { useCommentOptions } from '@/hooks/comment/use-comment-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { showActionSheet } from '@/stores/action-sheet.store';

import { CommentLayout } from './CommentLayout';

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
  onReply: (handle: string) => void;
}

/** A stored comment with its reply button and options menu. */
export function CommentRow({ comment, postAuthorId, onReply }: CommentRowProps) {
  const navigation = useAppNavigation();
  const actions = useCommentOptions(comment, postAuthorId);
  const { author } = comment;

  return (
    <CommentLayout
      author={author}
      text={comment.text}
      createdAt={comment.createdAt}
      onAuthorPress={() => navigation.push('Profile', { handle: author.handle })}
    >
      <View className="-mt-1.5 flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={`Reply to ${author.displayName}`}
          onPress={() => onReply(author.handle)}
          className="h-11 min-w-11 justify-center active:opacity-60"
        >
          <Text variant="smallStrong" color="foreground-muted">
            Reply
          </Text>
        </Pressable>
        <IconButton
          variant="plain"
          color="foreground-muted"
          icon={Ellipsis}
          label="Comment options"
          onPress={() => showActionSheet({ title: `Comment by ${author.displayName}`, actions })}
        />
        <ContentStatusTag status={comment.status} />
      </View>
    </CommentLayout>
  );
}
