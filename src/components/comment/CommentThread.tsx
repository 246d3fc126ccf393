import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { KeyboardScreen, PagedList, ScreenHeader } from '@/components/containers';
import { PostCard } from '@/components/post/PostCard';
import { RowSkeleton } from '@/components/skeleton';
import { SectionHeading, Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { useCommentRows, type CommentRowItem } from '@/hooks/comment/use-comment-rows';
import { updateTextDraft } from '@/stores/text-draft.store';

import { CommentInput } from './CommentInput';
import { CommentRow } from './CommentRow';
import { QueuedCommentRow } from './QueuedCommentRow';

// The height of the card's last rows and the heading, which stay in view above a new comment.
const POST_FOOTER_HEIGHT = 120;

/** A post above its comments, with the comment field above the keyboard. */
export function CommentThread({ post, startsAtComments }: { post: Post; startsAtComments: boolean }) {
  const { query, rows } = useCommentRows(post.id);
  const listRef = useRef<FlashListRef<CommentRowItem>>(null);
  const inputRef = useRef<TextInput>(null);
  const isMotionReduced = useReducedMotion();
  const [isMediaVisible, setIsMediaVisible] = useState(true);

  const getMediaEndOffset = () => (listRef.current?.getFirstItemOffset() ?? 0) - POST_FOOTER_HEIGHT;

  function startReply(handle: string) {
    const mention = `@${handle} `;
    updateTextDraft(post.id, (draft) => (draft.includes(mention) ? draft : mention + draft));
    inputRef.current?.focus();
  }

  function scrollToNewestComment() {
    listRef.current?.scrollToOffset({ offset: getMediaEndOffset(), animated: !isMotionReduced });
  }

  return (
    <KeyboardScreen
      header={<ScreenHeader title="Post" />}
      footer={<CommentInput ref={inputRef} postId={post.id} onQueued={scrollToNewestComment} />}
    >
      <PagedList
        ref={listRef}
        query={query}
        items={rows}
        gap={4}
        onLoad={startsAtComments ? scrollToNewestComment : undefined}
        onScroll={({ nativeEvent }) => setIsMediaVisible(nativeEvent.contentOffset.y <= getMediaEndOffset())}
        header={
          <View className="gap-4 pb-2">
            <PostCard
              post={post}
              isVisible={isMediaVisible}
              onCommentPress={() => inputRef.current?.focus()}
            />
            <SectionHeading title="Comments" />
          </View>
        }
        skeleton={<RowSkeleton rowCount={3} />}
        empty={
          <Text color="foreground-muted" className="pb-12">
            No comments yet. Say something kind to start.
          </Text>
        }
        renderItem={({ item }) =>
          'payload' in item ? (
            <QueuedCommentRow item={item} />
          ) : (
            <CommentRow comment={item} postAuthorId={post.author.id} onReply={startReply} />
          )
        }
      />
    </KeyboardScreen>
  );
}
