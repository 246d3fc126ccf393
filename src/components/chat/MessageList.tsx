import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ListCell } from '@/components/containers';
import { Button, IconButton, Spinner, Text } from '@/components/ui';
import type { Chat, ChatDetail, MessagePage } from '@/dtos';
import { useMarkSeen } from '@/hooks/chat/use-mark-seen';
import { useThreadRows, type ThreadRow } from '@/hooks/chat/use-thread-rows';
import { useThreadHistory } from '@/queries/chat/use-thread';
import { layout } from '@/theme';
import { formatMessageDay } from '@/utils/chat/chat-text';

import { QueuedMessage } from './QueuedMessage';
import { SentMessage } from './SentMessage';
import { ThreadIntro } from './ThreadIntro';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.2;
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: END_THRESHOLD };

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return endDistance <= layoutMeasurement.height * END_THRESHOLD;
}

function renderRow(row: ThreadRow, chat: Chat) {
  switch (row.type) {
    case 'intro':
      return <ThreadIntro chat={chat} />;
    case 'day':
      return (
        <Text role="heading" variant="caption" color="foreground-muted" className="pb-3 pt-1.5 text-center">
          {formatMessageDay(row.timestamp)}
        </Text>
      );
    case 'message':
      return <SentMessage row={row} showsSender={chat.type === 'group' && !row.isOwn} />;
    case 'queued':
      return <QueuedMessage item={row.item} />;
  }
}

/** A chat's virtualised messages, which start at the newest and page upward. */
export function MessageList({ detail, thread }: { detail: ChatDetail; thread: MessagePage }) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const history = useThreadHistory(detail.chat.id, thread.nextCursor);
  const rows = useThreadRows(detail, [...thread.items, ...history.messages], history.hasMore);
  const unseenCount = useMarkSeen(detail, thread, isAtEnd);

  const lastQueuedId = rows.findLast((row) => row.type === 'queued')?.id;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [lastQueuedId, isMotionReduced]);

  // FlashList follows a shrinking viewport with an animated scroll, which falls behind the opening keyboard.
  function keepEndVisible() {
    if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.id}
        CellRendererComponent={ListCell}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item, detail.chat)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingHorizontal: layout.screenPadding }}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        onStartReached={history.hasFailed ? undefined : history.loadMore}
        onStartReachedThreshold={1}
      />
      <View className="absolute top-2 self-center">
        {history.isLoading && (
          <Spinner aria-label="Loading earlier messages" className="rounded-full bg-surface-muted p-2" />
        )}
        {history.hasFailed && !isAtEnd && (
          <Button compact variant="outline" label="Load earlier messages" onPress={history.loadMore} />
        )}
      </View>
      {!isAtEnd && (
        <IconButton
          icon={ArrowDown}
          label="Go to the newest message"
          variant="surface"
          count={unseenCount}
          className="absolute bottom-2 right-4"
          onPress={() => listRef.current?.scrollToEnd({ animated: !isMotionReduced })}
        />
      )}
    </View>
  );
}
