import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChatDetail, MessagePage } from '@/dtos';
import { useIsScreenActive } from '@/hooks/navigation/use-is-screen-active';
import { refreshQueries } from '@/queries/chat/chat-cache';
import { chatKeys } from '@/queries/chat/chat-keys';
import { emitSeen } from '@/realtime/client-events';
import { useSocketStore } from '@/realtime/socket';
import { useMe } from '@/stores/session.store';

const RETRY_COUNT = 2;

/** Marks the received messages as seen while the newest is on screen, except in a request. Returns how many are unseen. */
export function useMarkSeen(
  { chat, seenMarks }: ChatDetail,
  thread: MessagePage,
  isNewestVisible: boolean,
): number {
  const me = useMe();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isConnected = useSocketStore((state) => state.socket !== null);
  const { mutate: markSeen } = useMutation({
    mutationFn: emitSeen,
    retry: RETRY_COUNT,
    onSuccess: () => refreshQueries(queryClient, chatKeys.overview),
  });

  const seenSequenceNumber = seenMarks.find(({ userId }) => userId === me.id)?.sequenceNumber ?? 0;
  const unseenMessages = thread.items.filter(
    (message) => message.sender.id !== me.id && message.sequenceNumber > seenSequenceNumber,
  );
  const sequenceNumber = unseenMessages.at(0)?.sequenceNumber;
  const isReading = isScreenActive && isNewestVisible && !chat.isRequest;

  useEffect(() => {
    if (isReading && isConnected && sequenceNumber !== undefined)
      markSeen({ chatId: chat.id, sequenceNumber });
  }, [isReading, isConnected, markSeen, chat.id, sequenceNumber]);

  return unseenMessages.length;
}
