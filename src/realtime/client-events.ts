import type { Message, MessageDeletionInput, MessageInput, SeenInput, SocketAck } from '@/dtos';
import { ApiError } from '@/services/api-error';
import { createNoResponseError } from '@/services/request-errors';
import { expireSession } from '@/stores/session.store';

import { useSocketStore, type ChatSocket } from './socket';

const ACK_TIMEOUT_MS = 15_000;

type TimedSocket = ReturnType<ChatSocket['timeout']>;

/** Emits an event and rejects with an ApiError, as an HTTP request does, unless the server accepts it. */
async function requestAck(emit: (socket: TimedSocket) => Promise<SocketAck>): Promise<SocketAck> {
  const { socket } = useSocketStore.getState();
  if (!socket) throw createNoResponseError('offline');

  const ack = await emit(socket.timeout(ACK_TIMEOUT_MS)).catch(() => {
    // A timeout on an open connection means that it is dead, which the heartbeat would notice only later.
    if (socket.connected) socket.disconnect().connect();
    throw createNoResponseError('timeout');
  });
  if (!ack.error) return ack;
  if (ack.error.status === 401) await expireSession();
  throw new ApiError(ack.error.status, ack.error);
}

function getAckMessage({ message }: SocketAck): Message {
  if (!message) throw new Error('the acknowledgement has neither message nor error');
  return message;
}

/** Sends a message; a repeated `input.clientId` returns the stored one. */
export function emitMessage(input: MessageInput): Promise<Message> {
  return requestAck((socket) => socket.emitWithAck('message:send', input)).then(getAckMessage);
}

/** Deletes an own message for everyone, and returns the erased message. */
export function emitDeletion(input: MessageDeletionInput): Promise<Message> {
  return requestAck((socket) => socket.emitWithAck('message:deleteAll', input)).then(getAckMessage);
}

/** Marks a chat as seen up to `input.sequenceNumber`. */
export async function emitSeen(input: SeenInput): Promise<void> {
  await requestAck((socket) => socket.emitWithAck('message:seen', input));
}

/** Tells a chat that the member is typing. The event is dropped if it cannot be sent at once. */
export function emitTyping(chatId: string): void {
  useSocketStore.getState().socket?.volatile.emit('chat:typing', { chatId });
}
