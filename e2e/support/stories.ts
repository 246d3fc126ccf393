import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Story, StoryInput } from '@/dtos';

import { API_URL } from './environment';
import { connectBuddies, createMember, uploadMedia, type Member } from './members';

/** A 9:16 photo from the demo data. */
export const PORTRAIT_PHOTO_PATH = path.join(
  __dirname,
  '../../server/dev/demo/media/forest-bluebells-portrait.jpg',
);

/** Creates two buddies who have no stories. */
export async function createStoryMembers() {
  const [author, viewer] = await Promise.all([createMember(), createMember()]);
  await connectBuddies(author, viewer);
  return { author, viewer };
}

/** Publishes a story as `member`, with a photo unless `input` has a media key. */
export async function createStory(member: Member, input: Partial<StoryInput> = {}): Promise<Story> {
  const mediaKey = input.mediaKey ?? (await uploadMedia(member, PORTRAIT_PHOTO_PATH)).key;
  return member.api.post('/stories', { body: { clientId: randomUUID(), ...input, mediaKey } });
}

/** Makes one story 24 hours older. */
export async function ageStory(storyId: string): Promise<void> {
  const response = await fetch(`${API_URL}/dev/stories/${storyId}/age`, { method: 'POST' });
  expect(response.status).toBe(204);
}

/** Locates the rail tile of the member with `handle`. */
export function getRailTile(page: Page, handle: string): Locator {
  return page.getByRole('button', { name: `Story by @${handle}` });
}

/** Picks the file of a story in the open editor. */
export async function chooseStoryFile(page: Page, filePath = PORTRAIT_PHOTO_PATH): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose from library' }).click(),
  ]);
  await fileChooser.setFiles(filePath);
}

/** Tags `handle` in the open editor, and locates the tag. */
export async function addStoryTag(page: Page, handle: string): Promise<Locator> {
  await page.getByRole('button', { name: 'Tag someone' }).click();
  await page.getByPlaceholder('Search members and brands').fill(handle);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `@${handle}` })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return page.getByRole('button', { name: `Tag @${handle}` });
}

/** Presses the centre of `locator` and moves to a point of the page, without releasing. */
export async function startDrag(locator: Locator, x: number, y: number): Promise<void> {
  await locator.hover();
  await locator.page().mouse.down();
  await locator.page().mouse.move(x, y, { steps: 12 });
}
