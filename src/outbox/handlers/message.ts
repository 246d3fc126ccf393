import { storeMessage } from '@/queries/chat/thread-sync';
import { emitMessage } from '@/realtime/client-events';

import type { OutboxHandler } from '../types';

/** Sends each chat's messages in order. It needs no `signal`: the socket closes with its session. */
export const messageHandler: OutboxHandler<{ chatId: string; text: string }> = {
  noun: { singular: 'message', plural: 'messages' },
  getPartition: ({ chatId }) => `chat:${chatId}`,
  getSummary: ({ text }) => text,

  async send({ chatId, text }, { clientId, queryClient }) {
    await storeMessage(queryClient, await emitMessage({ chatId, clientId, text }));
  },
};
