import { createMember, expect, goOffline, goOnline, STATIC_FILE_PATH, test } from '../support';
import { createBuddyPost, selectFeed } from '../support/posts';

test('a like made offline survives a restart and arrives after reconnecting', async ({ openApp }) => {
  const { reader, post } = await createBuddyPost();
  const page = await openApp(reader);
  await selectFeed(page, 'Buddies');
  await expect(page.getByRole('article')).toHaveText([new RegExp(post.caption)]);
  await goOffline(page);
  await page.getByRole('button', { name: 'Like', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unlike' })).toBeVisible();
  await expect(page.getByText('1 like is waiting.')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await goOnline(page);

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  const storedPost = await reader.api.get('/posts/{id}', { path: { id: post.id } });
  expect(storedPost).toMatchObject({ liked: true, likeCount: 1 });
});

test('a revoked session returns to the welcome screen', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, STATIC_FILE_PATH);

  await member.api.post('/auth/logout');
  await page.goto('/');

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
});
