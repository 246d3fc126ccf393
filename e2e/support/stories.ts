import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Story, StoryInput } from '@/dtos';

import { pressButton } from './controls';
import { API_URL } from './environment';
import { PORTRAIT_PHOTO_PATH } from './media-files';
import { uploadMedia, type Member } from './members';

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

/** Runs `openStory` and pauses the story before its photo loads, so that it cannot end during the test. */
export async function openPausedStory(page: Page, openStory: () => Promise<void>): Promise<void> {
  let releasePhotos = () => {};
  const photoRelease = new Promise<void>((resolve) => (releasePhotos = resolve));
  await page.route(`${API_URL}/media/**`, (route) => photoRelease.then(() => route.continue()));
  await openStory();
  await pressButton(page, 'Pause');
  releasePhotos();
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
