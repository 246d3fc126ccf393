import { io, type Socket } from 'socket.io-client';

import type { SocketAck } from '@/dtos';

import { test as instanceTest } from './instances';

/** A socket.io-client socket that records what it receives. */
export interface RecordingSocket {
  socket: Socket;
  /** Emits an event and returns its ack. Like the app's outbox, it resends in order until the ack arrives. */
  sendEvent: (name: string, ...payloads: unknown[]) => Promise<SocketAck>;
  /** Lists the payloads of a server event, the reasons of `disconnect`, or the data of `connect_error`. */
  listEvents: (name: string) => unknown[];
}

function createRecordingSocket(url: string, token: unknown): RecordingSocket {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 100,
    reconnectionDelayMax: 200,
    ackTimeout: 10_000,
    retries: 10,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  socket.on('disconnect', (reason) => events.push({ name: 'disconnect', payload: reason }));
  socket.on('connect_error', (error) => {
    if ('data' in error) events.push({ name: 'connect_error', payload: error.data });
  });
  return {
    socket,
    sendEvent: (name, ...payloads) => socket.emitWithAck(name, ...payloads),
    listEvents: (name) => events.filter((event) => event.name === name).map((event) => event.payload),
  };
}

interface Fixtures {
  /** Opens a socket and waits until the server has accepted or refused it. */
  openSocket: (url: string, token: unknown) => Promise<RecordingSocket>;
}

/** Playwright's `test` with the `startInstance` and `openSocket` fixtures. It opens no browser. */
export const test = instanceTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  openSocket: async ({}, provideFixture) => {
    const sockets: Socket[] = [];

    await provideFixture(async (url, token) => {
      const client = createRecordingSocket(url, token);
      sockets.push(client.socket);
      await new Promise<void>((resolve) => {
        client.socket.once('connect', resolve).once('connect_error', () => resolve());
      });
      return client;
    });

    sockets.forEach((socket) => socket.close());
  },
});
