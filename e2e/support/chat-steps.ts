import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Message } from '@/dtos';

import { createBuddy, createMember, type Member } from './members';

const LONG_PRESS_DURATION_MS = 900;

/** Opens the direct chat of two members through the API, and returns its id. */
export async function createDirectChat(sender: Member, recipient: Member): Promise<string> {
  const chat = await sender.api.post('/chats', { body: { type: 'direct', memberIds: [recipient.id] } });
  return chat.id;
}

/** Creates the buddies Ada and Ben, and their empty chat, which both have opened. */
export async function createBuddyChat() {
  const ada = await createMember({ displayName: 'Ada' });
  const ben = await createBuddy(ada, 'Ben');
  await createDirectChat(ben, ada);
  return { ada, ben, chatId: await createDirectChat(ada, ben) };
}

/** Sends a message through the API. */
export function postMessage(sender: Member, chatId: string, text: string): Promise<Message> {
  return sender.api.post('/messages', { body: { chatId, clientId: randomUUID(), text } });
}

/** Returns the open thread's message field. */
export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message…' });
}

/** Returns the open thread's list of messages. */
export function getMessageList(page: Page): Locator {
  return page.getByTestId('message-list');
}

/** Types and sends a message in the open thread. */
export async function typeAndSend(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(getMessageField(page)).toHaveValue('');
}

/** Opens the long-press menu of the message with `text`. */
export async function openMessageOptions(page: Page, text: string): Promise<void> {
  await getMessageList(page).getByText(text).click({ delay: LONG_PRESS_DURATION_MS });
}
