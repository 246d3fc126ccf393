import { pluralise } from '@/utils/format';

import { outboxHandlers, type OutboxItem, type OutboxKind } from './registry';

/** Counts items by their noun if they are all of one kind: "1 post", "2 comments", "3 items". */
export function formatItemCount(items: OutboxItem[]): string {
  const [{ kind }] = items;
  if (items.some((item) => item.kind !== kind)) return pluralise(items.length, 'item');
  const { singular, plural } = outboxHandlers[kind].noun;
  return pluralise(items.length, singular, plural);
}

/** Returns what an item is called, and the text that identifies it. */
export function describeItem<Kind extends OutboxKind>({ kind, payload }: OutboxItem<Kind>) {
  const handler = outboxHandlers[kind];
  return { noun: handler.noun.singular, summary: handler.getSummary?.(payload) };
}
