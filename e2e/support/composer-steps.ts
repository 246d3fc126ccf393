import { expect, type Page } from '@playwright/test';

import type { Post } from '@/dtos';

import { chooseFromLibrary, type ChosenFiles } from './controls';
import type { Member } from './members';
import { expectToast } from './toasts';

/** Picks the first files of a post in the open composer, and waits until they are prepared. */
export async function chooseFiles(page: Page, files: ChosenFiles): Promise<void> {
  await chooseFromLibrary(page, files);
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
  await expectToast(page, 'Your post is shared.');
  const { items } = await author.api.get('/users/{id}/posts', { path: { id: author.id } });
  return items;
}
