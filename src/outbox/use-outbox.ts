import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Outbox } from './outbox';
import type { OutboxItem, OutboxKind, OutboxPayloads } from './registry';

/** Holds the signed-in account's outbox. */
export const OutboxContext = createContext<Outbox<OutboxPayloads> | null>(null);

/** Returns the signed-in account's outbox, to `enqueue`, `retry` and `discard` items. */
export function useOutbox(): Outbox<OutboxPayloads> {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox was called while no account is signed in');
  return outbox;
}

/** Returns every unsent item, oldest first. */
export function useAllOutboxItems(): OutboxItem[] {
  return useStore(useOutbox().store, (state) => state.items);
}

/** Returns whether the retries of an item keep failing, as during a server outage. */
export function useIsOutboxDelayed(): boolean {
  return useStore(useOutbox().store, (state) => state.items.some((item) => item.delayMessage !== undefined));
}

/** Returns the unsent items of `kind` that match `filter`, oldest first, to merge with server data at render time. */
export function useOutboxItems<Kind extends OutboxKind>(
  kind: Kind,
  filter: (payload: OutboxPayloads[Kind]) => boolean = () => true,
): OutboxItem<Kind>[] {
  const isOfKind = (item: OutboxItem): item is OutboxItem<Kind> => item.kind === kind;
  return useStore(
    useOutbox().store,
    useShallow((state) => state.items.filter(isOfKind).filter((item) => filter(item.payload))),
  );
}

/** Returns the newest queued change of `kind` that matches `filter` and has not failed, such as a like. */
export function useQueuedChange<Kind extends OutboxKind>(
  kind: Kind,
  filter: (payload: OutboxPayloads[Kind]) => boolean,
): OutboxPayloads[Kind] | undefined {
  return useOutboxItems(kind, filter).findLast(({ status }) => status !== 'failed')?.payload;
}
