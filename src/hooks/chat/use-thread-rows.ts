import type { ChatDetail, Message } from '@/dtos';
import type { OutboxItem } from '@/outbox/registry';
import { useOutboxItems } from '@/outbox/use-outbox';
import { useMe } from '@/stores/session.store';
import { buildThreadRows, type DayRow, type MessageRow } from '@/utils/chat/thread-rows';

export type ThreadRow =
  DayRow | MessageRow | { type: 'intro'; id: string } | { type: 'queued'; id: string; item: OutboxItem };

/** Returns a chat's unsent messages and shares, oldest first. */
export function useQueuedChatItems(chatId: string): OutboxItem[] {
  const messages = useOutboxItems('message', (payload) => payload.chatId === chatId);
  const shares = useOutboxItems('share', (payload) => payload.chatIds.includes(chatId));
  return [...messages, ...shares].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Returns the rows of `messages` (newest first), oldest first, followed by the chat's unsent items. */
export function useThreadRows(
  { chat, seenMarks }: ChatDetail,
  messages: Message[],
  hasOlderMessages: boolean,
): ThreadRow[] {
  const me = useMe();
  const queuedItems = useQueuedChatItems(chat.id);
  const sentRows = buildThreadRows({
    messages: [...messages].reverse(),
    seenMarks,
    chatType: chat.type,
    ownId: me.id,
    hasOlderMessages,
  });
  // An item whose acknowledgement was lost is stored already, and must not show twice.
  const queuedRows = queuedItems
    .filter((item) => !messages.some((message) => message.clientId === item.id))
    .map((item): ThreadRow => ({ type: 'queued', id: item.id, item }));

  const introRows: ThreadRow[] = hasOlderMessages ? [] : [{ type: 'intro', id: 'intro' }];
  return [...introRows, ...sentRows, ...queuedRows];
}
