import type { Page } from '@playwright/test';

import { expect, goOffline, goOnline, test } from '../support';
import { createBuddyPost, createComment, selectFeed } from '../support/posts';

const getCommentField = (page: Page) => page.getByRole('textbox', { name: 'Add a comment…' });

async function sendComment(page: Page, text: string) {
  await getCommentField(page).fill(text);
  await page.getByRole('button', { name: 'Send comment' }).click();
}

test('a comment reaches the author of the post', async ({ openApp }) => {
  const { author, reader, post } = await createBuddyPost();
  const readerPage = await openApp(reader);
  await selectFeed(readerPage, 'Buddies');
  await readerPage.getByRole('button', { name: 'Comment', exact: true }).click();

  await sendComment(readerPage, 'She looks happy');
  await expect(readerPage.getByRole('button', { name: '1 comment' })).toBeVisible();

  const authorPage = await openApp(author, `/posts/${post.id}`);
  await expect(authorPage.getByText('She looks happy')).toBeVisible();
});

test('a comment written offline waits and is then stored once', async ({ openApp }) => {
  const { reader, post } = await createBuddyPost();
  const page = await openApp(reader, `/posts/${post.id}`);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await goOffline(page);

  await sendComment(page, 'From the tunnel');
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole('button', { name: '1 comment', exact: true })).toBeVisible();
  await expect(page.getByText('From the tunnel')).toHaveCount(1);
  await expect(page.getByText('Waiting', { exact: true })).toBeHidden();
});

test('a suggestion completes the mention being typed', async ({ openApp }) => {
  const { author, reader, post } = await createBuddyPost();
  const page = await openApp(reader, `/posts/${post.id}`);

  await getCommentField(page).pressSequentially(`Hi @${author.handle.slice(0, -2)}`);
  await page.getByRole('button', { name: `Mention ${author.displayName}` }).click();

  await expect(getCommentField(page)).toHaveValue(`Hi @${author.handle} `);
});

test('a comment draft survives a restart', async ({ openApp }) => {
  const { reader, post } = await createBuddyPost();
  const page = await openApp(reader, `/posts/${post.id}`);

  await getCommentField(page).fill('Half a thought');
  await page.reload();

  await expect(getCommentField(page)).toHaveValue('Half a thought');
});

// A browser has no keyboard, so the viewport is what a 300 dp keyboard leaves of a 360 × 640 screen.
test('a six-line draft and its send button fit above a keyboard', async ({ openApp }) => {
  const { author, reader, post } = await createBuddyPost();
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => createComment(author, post, `Comment ${index}`)),
  );
  const page = await openApp(reader, `/posts/${post.id}`);
  await page.setViewportSize({ width: 360, height: 340 });

  await getCommentField(page).fill('1\n2\n3\n4\n5\n6');

  await expect(getCommentField(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send comment' })).toBeInViewport({ ratio: 1 });
});
