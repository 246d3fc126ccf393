import { MOODS, type Mood } from '@/constants/journal';
import type { JournalAmount, JournalEntry } from '@/dtos';

import { capitalise } from '../capitalise';

const NO_BREAK_SPACE = '\u00A0';

/** What a member wrote in one entry. */
export type EntryContent = Omit<JournalEntry, 'id' | 'version'>;

/** An entry as the member sees it, with unsent changes applied. */
export type Entry = Omit<JournalEntry, 'version'>;

/** The state of an entry that a change builds on. */
export interface EditBase {
  /** The server's version; 0 for a new entry. */
  baseVersion: number;
  /** One id for each save on this phone since `baseVersion`, oldest first. */
  saveIds: string[];
}

/** What the phone holds of one entry. */
export interface EntryRecord {
  id: string;
  /** The server's copy, as last received. */
  synced?: JournalEntry;
  /** The unsent change; a null `content` is a deletion. */
  pending?: EditBase & { content: EntryContent | null };
}

/** Returns the entry that `record` shows, or undefined if it is deleted. */
function getEntry({ id, synced, pending }: EntryRecord): Entry | undefined {
  if (!pending) return synced;
  return pending.content ? { ...pending.content, id } : undefined;
}

/** Returns the base for an edit that starts from `record`, or for a new entry. */
export function getEditBase(record?: EntryRecord): EditBase {
  return {
    baseVersion: record?.pending?.baseVersion ?? record?.synced?.version ?? 0,
    saveIds: record?.pending?.saveIds ?? [],
  };
}

function compareNewestFirst(first: Entry, second: Entry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns the entries that `records` show, newest first. */
export function listEntries(records: Iterable<EntryRecord>): Entry[] {
  return [...records].flatMap((record) => getEntry(record) ?? []).sort(compareNewestFirst);
}

/** Returns the mood nearest to `value`, which is from 1 to 5. */
export function roundMood(value: number): Mood {
  return MOODS[Math.round(value) - 1];
}

function formatAmount({ value, unit }: JournalAmount): string {
  return `${value}${NO_BREAK_SPACE}${value === 1 ? unit.replace(/s$/, '') : unit}`;
}

/** Joins the product, method and amount, as in "Balcony lemon · Vaporised · 0.1 g". */
export function formatDetails({ product, method, amount }: EntryContent): string {
  return [product, method && capitalise(method), amount && formatAmount(amount)].filter(Boolean).join(' · ');
}
