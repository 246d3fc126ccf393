import type { ContentRef } from '@/dtos';
import { storeMessage } from '@/queries/chat/thread-sync';
import { openDirectChat, shareCard } from '@/services/chat.service';
import { describeShare } from '@/utils/chat/chat-text';

import { CHAT_PARTITION } from './message';
import type { OutboxHandler } from '../types';

/** Sends a card to `chatIds`, and to the direct chats with `userIds`, which it opens first. */
export const shareHandler: OutboxHandler<{ card: ContentRef; chatIds: string[]; userIds: string[] }> = {
  noun: { singular: 'share', plural: 'shares' },
  getPartition: () => CHAT_PARTITION,
  getSummary: ({ card }) => describeShare(card.kind),

  async send({ card, chatIds, userIds }, { clientId, queryClient, signal }) {
    const directChats = await Promise.all(userIds.map((userId) => openDirectChat(userId, signal)));
    const allChatIds = [...chatIds, ...directChats.map((chat) => chat.id)];
    const { items } = await shareCard({ clientId, card, chatIds: allChatIds }, signal);
    await Promise.all(items.map((message) => storeMessage(queryClient, message)));
  },
};
