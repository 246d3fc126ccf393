import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { z } from 'zod';
import { create } from 'zustand';

import type {
  ChatChangedEvent,
  Message,
  MessageDeletionInput,
  MessageInput,
  SeenInput,
  SeenMark,
  SocketAck,
  TypingEvent,
  TypingInput,
} from '@/dtos';
import { getApiUrl } from '@/services/api-url';
import { expireSession, useSessionStore } from '@/stores/session.store';

const RECONNECT_DELAY_MS = 3_000;

interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:deleteAll': (message: Message) => void;
  'message:seen': (mark: SeenMark) => void;
  'chat:typing': (event: TypingEvent) => void;
  'chat:changed': (event: ChatChangedEvent) => void;
}

interface ClientEvents {
  'message:send': (input: MessageInput, acknowledge: (ack: SocketAck) => void) => void;
  'message:deleteAll': (input: MessageDeletionInput, acknowledge: (ack: SocketAck) => void) => void;
  'message:seen': (input: SeenInput, acknowledge: (ack: SocketAck) => void) => void;
  'chat:typing': (input: TypingInput) => void;
}

export type ChatSocket = Socket<ServerEvents, ClientEvents>;

const unauthorizedErrorSchema = z.object({ data: z.object({ status: z.literal(401) }) });

/** Holds the session's socket only while it is connected, because a disconnected one would buffer emits in memory. */
export const useSocketStore = create<{ socket: ChatSocket | null }>(() => ({ socket: null }));

/** Connects as the session of `token`, and keeps reconnecting until `closeSocket` is called. */
export function openSocket(token: string): { socket: ChatSocket; closeSocket: () => void } {
  const socket: ChatSocket = io(getApiUrl(), {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // A connection that outlived a suspension or a network change may be dead without having noticed.
  function reconnect() {
    clearTimeout(reconnectTimer);
    socket.disconnect();
    if (onlineManager.isOnline()) socket.connect();
  }

  // socket.io reconnects by itself, except after the server has refused or closed the socket.
  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
  }

  socket.on('connect', () => useSocketStore.setState({ socket }));
  socket.on('disconnect', (reason) => {
    useSocketStore.setState({ socket: null });
    if (reason === 'io server disconnect') scheduleReconnect();
  });
  socket.on('connect_error', (error) => {
    const isCurrentToken = token === useSessionStore.getState().token;
    if (unauthorizedErrorSchema.safeParse(error).success && isCurrentToken) void expireSession();
    else if (!socket.active) scheduleReconnect();
  });

  const unsubscribeFromNetwork = onlineManager.subscribe(reconnect);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) reconnect();
  });
  reconnect();

  function closeSocket() {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  return { socket, closeSocket };
}
