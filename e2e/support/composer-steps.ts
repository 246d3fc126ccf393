import path from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import type { Post } from '@/dtos';

import type { Member } from './members';

/** Two different photos from the demo data. */
export const DEMO_PHOTO_PATHS = ['cannabis-plant-sunlight.jpg', 'cannabis-seedling.jpg'].map((fileName) =>
  path.join(__dirname, '../../server/dev/demo/media', fileName),
);

/** Picks the first files of a post in the open composer, and waits until they are prepared. */
export async function chooseFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByRole('button', { name: 'Share post' })).toBeEnabled();
}

async function openComposer(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Post/ }).click();
}

/** Writes and shares a post, starting on a tab. */
export async function sharePost(
  page: Page,
  { files, caption }: { files: string[]; caption: string },
): Promise<void> {
  await openComposer(page);
  await chooseFiles(page, files);
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Share post' }).click();
}

/** Waits until the app has published a post, and returns all of the author's posts from the server. */
export async function waitForPublishedPosts(page: Page, author: Member): Promise<Post[]> {
  await expect(page.getByText('Your post is shared.')).toBeVisible();
  const { items } = await author.api.get('/users/{id}/posts', { path: { id: author.id } });
  return items;
}
