import { createMember, createPost, expect, goOffline, goOnline, test } from '../support';
import { expectHome, signInThroughUi } from '../support/account-steps';
import { decidePost, DECISION_REASON, writeAppeal } from '../support/moderation-steps';
import { createBuddyPost, selectFeed } from '../support/posts';

test('a post reported offline disappears at once, and a moderator removes it', async ({ openApp }) => {
  const { author, reader, post } = await createBuddyPost();
  const readerPage = await openApp(reader);
  await selectFeed(readerPage, 'Buddies');
  await expect(readerPage.getByRole('article')).toHaveText([new RegExp(post.caption)]);
  await goOffline(readerPage);

  for (const name of ['Post options', 'Report post', 'Illegal sale', 'Send report'])
    await readerPage.getByRole('button', { name }).click();
  await expect(readerPage.getByText(post.caption)).toBeHidden();
  await Promise.all([readerPage.waitForResponse('**/reports'), goOnline(readerPage)]);

  const page = await openApp(await createMember({ role: 'moderator' }), '/settings');
  await page.getByRole('button', { name: 'Moderation queue' }).click();
  await page.getByPlaceholder('Search text or handle').fill(author.handle);
  for (const name of [post.caption, 'Decide', 'Nobody sees it'])
    await page.getByRole('button', { name }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(DECISION_REASON);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText(/^Removed by/)).toBeVisible();
  await expect(author.api.get('/posts/{id}', { path: { id: post.id } })).rejects.toThrow('404');
});

test('the author of a removed post sees why and appeals', async ({ openApp }) => {
  const [author, moderator] = await Promise.all([createMember(), createMember({ role: 'moderator' })]);
  await decidePost(moderator, await createPost(author), 'remove');
  const page = await openApp(author, '/notifications');

  await page.getByText('sent you a notice').click();
  await expect(page.getByText(DECISION_REASON)).toBeVisible();
  await writeAppeal(page);
  await page.getByRole('button', { name: 'Send appeal' }).click();

  await expect(page.getByText('Appeal in review')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Appeal this decision' })).toBeHidden();
});

test('a suspended member appeals and returns once the suspension is overturned', async ({ openApp }) => {
  const [member, moderator] = await Promise.all([createMember(), createMember({ role: 'moderator' })]);
  await decidePost(moderator, await createPost(member), 'suspend');
  const page = await openApp(null);

  await signInThroughUi(page, member);
  await expect(page.getByText(DECISION_REASON)).toBeVisible();
  await writeAppeal(page);
  await page.getByRole('button', { name: 'Send appeal' }).click();
  await expect(page.getByText('Appeal in review')).toBeVisible();
  const { items } = await moderator.api.get('/staff/appeals', { query: { query: member.handle } });
  await moderator.api.post('/staff/appeals/{id}/decision', {
    path: { id: items[0].id },
    body: { action: 'overturn', reason: 'Our mistake.' },
  });
  await page.reload();

  await expectHome(page);
});
