import { createMember, createPost, createUniqueName, expect, goOffline, test } from '../support';
import { createBuddyPost, selectFeed } from '../support/posts';

test('a double tap likes a post, and its author sees who liked it', async ({ openApp }) => {
  const { author, reader, post } = await createBuddyPost();
  const readerPage = await openApp(reader);
  await selectFeed(readerPage, 'Buddies');

  const likeResponse = readerPage.waitForResponse(`**/posts/${post.id}/like`);
  await readerPage.getByRole('img', { name: `Photo by ${author.displayName}` }).dblclick();
  await likeResponse;

  const authorPage = await openApp(author, `/posts/${post.id}`);
  await authorPage.getByRole('button', { name: '1 like' }).click();
  await expect(authorPage.getByText(reader.displayName)).toBeVisible();
});

test('a hashtag with an umlaut opens the other posts that carry it', async ({ openApp }) => {
  const hashtag = `#${createUniqueName('Kräuterküche')}`;
  const { reader, post } = await createBuddyPost({ caption: `Pesto (${hashtag}), at last` });
  await createPost(await createMember(), { caption: `Green soup ${hashtag.toUpperCase()}` });
  const page = await openApp(reader, `/posts/${post.id}`);

  await page.getByRole('link', { name: hashtag }).click();

  await expect(page.getByRole('article')).toContainText(['Green soup', 'Pesto']);
});

test('a mention opens the profile of the mentioned member', async ({ openApp }) => {
  const mentionedMember = await createMember();
  await createPost(mentionedMember);
  const { reader, post } = await createBuddyPost({ caption: `🌿 Grüße @${mentionedMember.handle}` });
  const page = await openApp(reader, `/posts/${post.id}`);

  await page.getByRole('link', { name: `@${mentionedMember.handle}` }).click();

  await expect(page.getByRole('button', { name: `Photo by ${mentionedMember.displayName}` })).toBeVisible();
});

test('a feed stays readable after an offline restart', async ({ openApp }) => {
  const { reader, post } = await createBuddyPost();
  const page = await openApp(reader);
  await selectFeed(page, 'Buddies');
  await expect(page.getByRole('article')).toHaveCount(1);

  await goOffline(page);
  await page.reload();
  await selectFeed(page, 'Buddies');

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText(post.caption)).toBeVisible();
});

test('the posts of a member who was blocked offline are absent after a restart', async ({ openApp }) => {
  const { author, reader } = await createBuddyPost();
  const page = await openApp(reader);
  await selectFeed(page, 'Buddies');
  await expect(page.getByRole('article')).toHaveCount(1);
  await goOffline(page);

  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: `Block @${author.handle}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No buddy posts yet')).toBeVisible();
  await page.reload();
  await selectFeed(page, 'Buddies');

  await expect(page.getByText('No buddy posts yet')).toBeVisible();
});

test('pressing the Home tab again scrolls the feed to its top', async ({ openApp }) => {
  const member = await createMember();
  await Promise.all([createPost(member), createPost(member), createPost(member)]);
  const page = await openApp(member);
  await page.getByRole('article').first().hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByText('For you')).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('For you')).toBeInViewport();
});
