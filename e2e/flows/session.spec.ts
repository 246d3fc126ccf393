import { createMember, createPost, expect, goOffline, goOnline, test } from '../support';

test('a like made offline survives a restart and arrives after reconnecting', async ({ openApp }) => {
  const member = await createMember();
  await createPost(member);
  const page = await openApp(member);
  const likeButton = page.getByRole('button', { name: /^Like/ }).first();
  await expect(likeButton).toBeVisible();
  await goOffline(page);
  await likeButton.click();
  await expect(page.getByText('1 like is waiting.')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  const likeResponse = page.waitForResponse((response) => response.url().endsWith('/like'));
  await goOnline(page);

  expect((await likeResponse).ok()).toBe(true);
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('a revoked session returns to the welcome screen', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);

  await member.api.post('/auth/logout');
  await page.reload();

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});
