import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChatDetail, MessagePage } from '@/dtos';
import { refreshQueries } from '@/queries/chat/chat-cache';
import { chatKeys } from '@/queries/chat/chat-keys';
import { emitSeen } from '@/realtime/client-events';
import { useSocketStore } from '@/realtime/socket';
import { useMe } from '@/stores/session.store';

import { useIsScreenActive } from './use-is-screen-active';

const RETRY_COUNT = 2;

/** Marks the newest received message as seen while it is on screen. A message request is never marked. */
export function useMarkSeen({ chat, seenMarks }: ChatDetail, thread: MessagePage, isNewestVisible: boolean): void {
  const me = useMe();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isConnected = useSocketStore((state) => state.socket !== null);
  const { mutate: markSeen } = useMutation({
    mutationFn: emitSeen,
    retry: RETRY_COUNT,
    onSuccess: () => refreshQueries(queryClient, chatKeys.overview),
  });

  const sequenceNumber = thread.items.find(({ sender }) => sender.id !== me.id)?.sequenceNumber ?? 0;
  const seenSequenceNumber = seenMarks.find(({ userId }) => userId === me.id)?.sequenceNumber ?? 0;
  const isReading = isScreenActive && isNewestVisible && !chat.isRequest;
  const shouldMark = isReading && isConnected && sequenceNumber > seenSequenceNumber;

  useEffect(() => {
    if (shouldMark) markSeen({ chatId: chat.id, sequenceNumber });
  }, [shouldMark, markSeen, chat.id, sequenceNumber]);
}
