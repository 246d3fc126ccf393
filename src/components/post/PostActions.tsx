import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ShareButton } from '@/components/share/ShareButton';
import { Icon, Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { usePostLike } from '@/hooks/post/use-post-like';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { mergeClasses } from '@/theme';
import { formatCount, pluralise } from '@/utils/format';

import { LikeButton } from './LikeButton';

interface PostActionsProps {
  post: Post;
  onCommentPress: () => void;
  onPicture?: boolean;
  /** Placed at the end of the row. */
  children?: ReactNode;
}

/** The row of like, likers and comment buttons, on a card or in the viewer. */
export function PostActions({ post, onCommentPress, onPicture = false, children }: PostActionsProps) {
  const navigation = useAppNavigation();
  const { liked, likeCount, setLiked } = usePostLike(post);
  const color = onPicture ? 'on-picture' : 'foreground';

  return (
    <View className="-mx-2.5 flex-row items-center pt-0.5">
      <LikeButton liked={liked} color={color} onChange={setLiked} />
      {likeCount > 0 && (
        <Pressable
          role="button"
          aria-label={pluralise(likeCount, 'like')}
          onPress={() => navigation.push('PostLikers', { postId: post.id })}
          className="-ml-1 h-11 min-w-11 justify-center active:opacity-60"
        >
          <Text variant="smallStrong" color={color}>
            {formatCount(likeCount)}
          </Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={post.commentCount > 0 ? pluralise(post.commentCount, 'comment') : 'Comment'}
        onPress={onCommentPress}
        className={mergeClasses(
          'h-11 min-w-11 flex-row items-center gap-1.5 active:opacity-60',
          likeCount > 0 ? 'pr-5' : 'px-2.5',
        )}
      >
        <Icon icon={MessageCircle} size={24} color={color} />
        {post.commentCount > 0 && (
          <Text variant="smallStrong" color={color}>
            {formatCount(post.commentCount)}
          </Text>
        )}
      </Pressable>
      {post.status === 'visible' && (
        <ShareButton contentRef={{ kind: 'post', id: post.id }} variant="plain" color={color} />
      )}
      <View className="flex-1" />
      {children}
    </View>
  );
}
