import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { reportError } from '@/adapters/report-error';
import { getErrorMessage, isApiError, UserFacingError, type ApiError } from '@/services/api-error';
import { openAccountStorage } from '@/stores/account-storage';
import { STORAGE_FAILURE_MESSAGE, type RecordStorage } from '@/stores/record-storage';
import { useSessionStore } from '@/stores/session.store';

import { describeDelay } from './describe-delay';
import type { HandlerMap, QueuedItem, SendContext } from './types';

const OUTBOX_FORMAT_VERSION = 1;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

type Item<Payloads, Kind extends keyof Payloads = keyof Payloads> = QueuedItem<Payloads[Kind], Kind>;

interface OutboxOptions<Payloads> {
  accountId: string;
  handlers: HandlerMap<Payloads>;
  queryClient: QueryClient;
}

/** One account's queue of writes. It keeps each on the phone until the server has accepted it. */
export class Outbox<Payloads> {
  /** The unsent items, oldest first. */
  readonly store = createStore<{ items: Item<Payloads>[] }>(() => ({ items: [] }));

  private readonly options: OutboxOptions<Payloads>;
  private readonly storage: RecordStorage<Item<Payloads>>;
  /** The running attempt of each partition. */
  private readonly attempts = new Map<string, { itemId: string; controller: AbortController }>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private lastSequenceNumber = 0;
  private isRunning = false;

  constructor(options: OutboxOptions<Payloads>) {
    this.options = options;
    this.storage = openAccountStorage({
      accountId: options.accountId,
      name: 'outbox',
      version: OUTBOX_FORMAT_VERSION,
    });
  }

  /** Loads the items that an earlier run left unsent. */
  async restore(): Promise<void> {
    const items = (await this.storage.readAll()).filter((item) => item.kind in this.options.handlers);
    this.lastSequenceNumber = Math.max(0, ...items.map((item) => item.sequenceNumber));
    this.setItems(items);
  }

  /** Sends items whenever the phone is online, until the session ends or the returned function is called. */
  start(): () => void {
    const stop = () => {
      this.isRunning = false;
      unsubscribeFromConnection();
      unsubscribeFromSession();
      this.clearRetryTimers();
      this.attempts.forEach(({ controller }) => controller.abort());
    };
    const unsubscribeFromConnection = onlineManager.subscribe(() => this.flush());
    const unsubscribeFromSession = useSessionStore.subscribe(() => {
      if (!this.isAccountSignedIn()) stop();
    });
    this.isRunning = this.isAccountSignedIn();
    this.flush();
    return stop;
  }

  /** Resolves with the item's id once it is stored. Clear the member's input only then: it rejects if storage fails. */
  async enqueue<Kind extends keyof Payloads>(kind: Kind, payload: Payloads[Kind]): Promise<string> {
    const handler = this.options.handlers[kind];
    const item: Item<Payloads> = {
      id: randomUUID(),
      kind,
      payload,
      partition: handler.getPartition(payload),
      sequenceNumber: ++this.lastSequenceNumber,
      createdAt: new Date().toISOString(),
      status: 'waiting',
    };
    await this.storage.write(item.id, item).catch((error: unknown) => {
      reportError(error);
      throw new UserFacingError(STORAGE_FAILURE_MESSAGE);
    });

    const replacedItems = handler.replacesUnsentItems ? this.findReplaceableItems(item) : [];
    this.setItems([...this.getItems(), item]);
    await Promise.all(replacedItems.map(({ id }) => this.deleteItem(id))).catch(reportError);
    this.sendNextItems();
    return item.id;
  }

  /** Sends a failed or waiting item again now. */
  async retry(itemId: string): Promise<void> {
    if (this.findItem(itemId)?.status === 'failed') {
      await this.saveItem(itemId, { status: 'waiting', errorMessage: undefined }).catch(reportError);
    }
    this.flush();
  }

  /** Takes an item out of the queue, as when it returns to its editor, and aborts it if it is being sent. */
  async remove(itemId: string): Promise<void> {
    this.attempts.forEach((attempt) => {
      if (attempt.itemId === itemId) attempt.controller.abort();
    });
    await this.deleteItem(itemId);
    this.sendNextItems();
  }

  /** Removes an item and runs its handler's `onDiscard`. */
  async discard(itemId: string): Promise<void> {
    const item = this.findItem(itemId);
    if (!item) return;
    const { handlers, queryClient } = this.options;
    await this.remove(itemId);
    await handlers[item.kind].onDiscard?.(item.payload, { queryClient });
  }

  /** Sends the waiting items without waiting for their backoff, as is right after a reconnection. */
  flush(): void {
    this.clearRetryTimers();
    this.sendNextItems();
  }

  /** Returns the unsent items, oldest first. */
  getItems(): Item<Payloads>[] {
    return this.store.getState().items;
  }

  /** Starts the first item of each idle partition. A failed item does not hold up the items behind it. */
  private sendNextItems(): void {
    if (!this.isRunning || !onlineManager.isOnline()) return;
    const busyPartitions = new Set(this.attempts.keys());
    for (const item of this.getItems()) {
      if (item.status === 'failed' || busyPartitions.has(item.partition)) continue;
      busyPartitions.add(item.partition);
      if (!this.retryTimers.has(item.id)) void this.sendItem(item);
    }
  }

  private async sendItem(item: Item<Payloads>): Promise<void> {
    const controller = new AbortController();
    this.attempts.set(item.partition, { itemId: item.id, controller });
    this.updateItem(item.id, { status: 'sending' });
    try {
      await this.options.handlers[item.kind].send(
        item.payload,
        this.createSendContext(item.id, controller.signal),
      );
      await this.deleteItem(item.id).catch(reportError);
    } catch (error) {
      this.updateItem(item.id, { status: 'waiting', progress: undefined });
      if (!controller.signal.aborted) this.handleFailure(item.id, error);
    }
    this.attempts.delete(item.partition);
    this.sendNextItems();
  }

  private createSendContext(itemId: string, signal: AbortSignal): SendContext<Payloads[keyof Payloads]> {
    return {
      clientId: itemId,
      queryClient: this.options.queryClient,
      signal,
      savePayload: (payload) => this.saveItem(itemId, { payload }),
      reportProgress: (progress) => this.updateItem(itemId, { progress }),
    };
  }

  private handleFailure(itemId: string, error: unknown): void {
    if (isApiError(error) && error.isTransient) return this.scheduleRetry(itemId, error);
    if (!(error instanceof UserFacingError)) reportError(error);
    this.saveItem(itemId, {
      status: 'failed',
      errorMessage: getErrorMessage(error),
      delayMessage: undefined,
    }).catch(reportError);
  }

  private scheduleRetry(itemId: string, error: ApiError): void {
    const failureCount = this.failureCounts.get(itemId) ?? 0;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      this.retryTimers.delete(itemId);
      this.sendNextItems();
    }, delayMs);
    this.failureCounts.set(itemId, failureCount + 1);
    this.retryTimers.set(itemId, timer);
    // A single failure is common while a connection changes, and would only flash the banner.
    if (failureCount > 0) this.updateItem(itemId, { delayMessage: describeDelay(error) });
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
  }

  private isAccountSignedIn(): boolean {
    return useSessionStore.getState().user?.id === this.options.accountId;
  }

  private findItem(itemId: string): Item<Payloads> | undefined {
    return this.getItems().find((item) => item.id === itemId);
  }

  private findReplaceableItems({ kind, partition }: Item<Payloads>): Item<Payloads>[] {
    return this.getItems().filter(
      (item) => item.kind === kind && item.partition === partition && item.status !== 'sending',
    );
  }

  private setItems(items: Item<Payloads>[]): void {
    this.store.setState({
      items: items.sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    });
  }

  private updateItem(itemId: string, changes: Partial<Item<Payloads>>): void {
    this.setItems(this.getItems().map((item) => (item.id === itemId ? { ...item, ...changes } : item)));
  }

  private async saveItem(itemId: string, changes: Partial<Item<Payloads>>): Promise<void> {
    this.updateItem(itemId, changes);
    const item = this.findItem(itemId);
    if (!item) return;
    // An item is never stored as 'sending', so that one interrupted by a restart is sent again.
    const status = item.status === 'failed' ? 'failed' : 'waiting';
    await this.storage.write(itemId, { ...item, status, progress: undefined, delayMessage: undefined });
  }

  private async deleteItem(itemId: string): Promise<void> {
    this.failureCounts.delete(itemId);
    this.setItems(this.getItems().filter((item) => item.id !== itemId));
    await this.storage.remove(itemId);
  }
}
