import { storeMessage } from '@/queries/chat/thread-sync';
import { emitMessage } from '@/realtime/client-events';

import type { OutboxHandler } from '../types';

/** All chat writes share one partition, because a share or a story reply must keep its position in several or yet unknown chats. */
export const CHAT_PARTITION = 'chats';

/** Sends a message. It needs no `signal`: the socket closes with its session. */
export const messageHandler: OutboxHandler<{ chatId: string; text: string }> = {
  noun: { singular: 'message', plural: 'messages' },
  getPartition: () => CHAT_PARTITION,
  getSummary: ({ text }) => text,

  async send({ chatId, text }, { clientId, queryClient }) {
    await storeMessage(queryClient, await emitMessage({ chatId, clientId, text }));
  },
};
