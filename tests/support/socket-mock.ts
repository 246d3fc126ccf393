import { EventEmitter } from 'node:events';

import type { SocketAck } from '@/dtos';

/** Stands in for a socket.io client socket. It connects at once, and the test plays the server. */
class FakeSocket {
  connected = false;
  active = false;
  readonly volatile = { emit: jest.fn() };
  /** Receives each event that asks for an acknowledgement, and returns that. */
  readonly emitWithAck = jest
    .fn<Promise<SocketAck>, [string, Record<string, string>]>()
    .mockResolvedValue({});
  private readonly emitter = new EventEmitter();

  constructor(readonly token: string) {}

  on(event: string, listener: (payload: unknown) => void) {
    this.emitter.on(event, listener);
  }

  timeout() {
    return this;
  }

  connect() {
    this.connected = true;
    queueMicrotask(() => this.connected && this.receiveEvent('connect'));
    return this;
  }

  disconnect() {
    if (this.connected) this.receiveEvent('disconnect', 'io client disconnect');
    this.connected = false;
    return this;
  }

  /** Delivers an event as if the server had sent it. */
  receiveEvent(event: string, payload?: unknown) {
    this.emitter.emit(event, payload);
  }
}

let latestSocket: FakeSocket | undefined;

/** Replaces `io` of socket.io-client. */
export function io(_url: string, options: { auth: { token: string } }): FakeSocket {
  latestSocket = new FakeSocket(options.auth.token);
  return latestSocket;
}

/** Returns the socket that the app opened last. */
export function getFakeSocket(): FakeSocket {
  if (!latestSocket) throw new Error('getFakeSocket was called before the app opened a socket');
  return latestSocket;
}
