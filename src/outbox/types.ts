import type { QueryClient } from '@tanstack/react-query';

/** A write that is stored on the phone until the server has accepted it. */
export interface QueuedItem<Payload, Kind = string> {
  /** Chosen once, and sent as the write's `clientId`, so that a repeat is stored once. */
  id: string;
  kind: Kind;
  payload: Payload;
  partition: string;
  /** The item's position in the queue. Unlike `createdAt`, it does not depend on the phone's clock. */
  sequenceNumber: number;
  /** An ISO 8601 timestamp. */
  createdAt: string;
  status: 'waiting' | 'sending' | 'failed';
  /** From 0 to 1, while a handler reports it. */
  progress?: number;
  /** Why the item failed, in words for the member. */
  errorMessage?: string;
  /** Why the item's retries have not succeeded yet, in words for the member. It is not stored. */
  delayMessage?: string;
}

/** What a handler may use while it sends one item. */
export interface SendContext<Payload> {
  /** The item's id. */
  clientId: string;
  /** The query client of the item's account. */
  queryClient: QueryClient;
  /** Aborts when the item is discarded or its session ends. Pass it to every request. */
  signal: AbortSignal;
  /** Stores a changed payload, such as one with uploaded keys, so that the next attempt resumes from it. */
  savePayload(payload: Payload): Promise<void>;
  reportProgress(fraction: number): void;
}

/** How the outbox sends one kind of write. A payload must survive `JSON.stringify`. */
export interface OutboxHandler<Payload> {
  /** What members call such an item, as in "1 post is waiting". */
  noun: { singular: string; plural: string };
  /** Items of one partition are sent in order, one at a time. Partitions do not wait for each other. */
  getPartition(payload: Payload): string;
  /** Whether a new item replaces the unsent items of its kind in its partition, as an unlike replaces a like. */
  replacesUnsentItems?: boolean;
  /** The text that identifies the item on the Outbox screen, such as its caption. */
  getSummary?(payload: Payload): string;
  /**
   * Sends the item and updates the cache. It may run more than once for an item. A transient ApiError is
   * retried with backoff; any other error marks the item as failed, with its message if it is a UserFacingError.
   */
  send(payload: Payload, context: SendContext<Payload>): Promise<void>;
  /** Deletes the item's files or reverts its cache updates after the member has discarded it. */
  onDiscard?(payload: Payload, context: { queryClient: QueryClient }): void | Promise<void>;
}

/** One handler for each kind in a map from kind to payload. */
export type HandlerMap<Payloads> = { [Kind in keyof Payloads]: OutboxHandler<Payloads[Kind]> };
