import { storeMessage } from '@/queries/chat/thread-sync';
import { openDirectChat, sendMessage } from '@/services/chat.service';

import { CHAT_PARTITION } from './message';
import type { OutboxHandler } from '../types';

/** Sends a reply, with the story's card, to the direct chat with the story's author. */
export const storyReplyHandler: OutboxHandler<{ storyId: string; authorId: string; text: string }> = {
  noun: { singular: 'reply', plural: 'replies' },
  getPartition: () => CHAT_PARTITION,
  getSummary: ({ text }) => text,

  async send({ storyId, authorId, text }, { clientId, queryClient, signal }) {
    const { id: chatId } = await openDirectChat(authorId, signal);
    const message = await sendMessage(
      { chatId, clientId, text, card: { kind: 'story', id: storyId } },
      signal,
    );
    await storeMessage(queryClient, message);
  },
};
