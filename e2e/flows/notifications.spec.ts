import type { Post } from '@/dtos';

import { createMember, createPost, expect, STATIC_FILE_PATH, test } from '../support';
import { createComment } from '../support/posts';

async function addLike(post: Post, displayName: string) {
  const liker = await createMember({ displayName });
  await liker.api.put('/posts/{id}/like', { path: { id: post.id } });
  return liker;
}

test('five likes make one row that opens the post', async ({ openApp }) => {
  const author = await createMember();
  const post = await createPost(author);
  for (const name of ['Lou', 'Kim', 'Ravi', 'Theo', 'Aylin']) await addLike(post, name);
  const page = await openApp(author);

  await page.getByRole('button', { name: /^Notifications, 1/ }).click();
  await page.getByRole('button', { name: 'Aylin and 4 others liked your post' }).click();

  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}`));
});

test('reading the notifications clears the badge', async ({ openApp }) => {
  const author = await createMember();
  await addLike(await createPost(author), 'Aylin');
  const page = await openApp(author);
  await page.getByRole('button', { name: /^Notifications, 1/ }).click();
  await expect(page.getByRole('heading', { name: 'New', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a filter shows only its kind', async ({ openApp }) => {
  const author = await createMember();
  const post = await createPost(author);
  await createComment(await addLike(post, 'Theo'), post, 'Which soil is that?');
  const page = await openApp(author, '/notifications');
  await expect(page.getByRole('button', { name: 'Theo commented' })).toBeVisible();

  await page.getByRole('tab', { name: 'Likes' }).click();

  await expect(page.getByRole('button', { name: 'Theo liked your post' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Theo commented' })).toBeHidden();
});

test('accepting a buddy request notifies the requester', async ({ openApp }) => {
  const [member, requester] = await Promise.all([createMember({ displayName: 'Mira' }), createMember()]);
  await requester.api.put('/users/{id}/buddy', { path: { id: member.id } });
  const page = await openApp(member, '/notifications');

  await page.getByRole('button', { name: 'Accept', exact: true }).click();

  const requesterPage = await openApp(requester, '/notifications');
  await expect(requesterPage.getByText('Mira accepted your buddy request')).toBeVisible();
});

test('a tapped push opens its post from a cold start', async ({ openApp }) => {
  const author = await createMember();
  const post = await createPost(author);
  const page = await openApp(author, STATIC_FILE_PATH);
  await page.evaluate(
    (id) => localStorage.setItem('dev/push-tap', JSON.stringify({ kind: 'post', id })),
    post.id,
  );

  await page.goto('/');

  await expect(page).toHaveURL(new RegExp(`/posts/${post.id}`));
});
