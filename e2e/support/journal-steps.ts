import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { JournalEntryInput } from '@/dtos';

import { createMember, type Member } from './members';

/** Stores an entry through the API. */
export function createJournalEntry(member: Member, input: Partial<JournalEntryInput>) {
  return member.api.put('/journal/entries/{id}', {
    path: { id: randomUUID() },
    body: { date: '2025-03-04', mood: 4, ...input },
  });
}

/** Signs up a member who has given the journal consent and has `entries`. */
export async function createJournalMember(entries: Partial<JournalEntryInput>[] = []): Promise<Member> {
  const member = await createMember();
  await member.api.put('/me/consents/{kind}', { path: { kind: 'journal' }, body: { granted: true } });
  for (const input of entries) await createJournalEntry(member, input);
  return member;
}

/** Returns the member's entries on the server, last created first. */
export async function listJournalEntries(member: Member) {
  return (await member.api.get('/journal/entries')).items;
}

/** Replaces the note in the open editor, saves, and waits for the editor to close. */
export async function saveNote(page: Page, note: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByRole('button', { name: 'New entry' })).toBeVisible();
}

/** Writes an entry with the mood "Good" from the journal screen. */
export async function writeEntry(page: Page, note: string): Promise<void> {
  await page.getByRole('button', { name: 'New entry' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await saveNote(page, note);
}

/** Returns every key and value that the page has stored, as one string. */
export function readRawStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}
