import {
  captureScreen,
  createMember,
  createPost,
  DEMO_PHOTO_PATHS,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  reloadWithoutCache,
  stallRequests,
  STATIC_FILE_PATH,
  test,
  uploadMedia,
  VIDEO_PATH,
} from '../support';
import { createBuddyPost, selectFeed } from '../support/posts';

async function findMostCommentedDemoPost() {
  const member = await logInDemoMember();
  const { items } = await member.api.get('/feeds/{feed}', { path: { feed: 'buddies' } });
  const [post] = items.sort((first, second) => second.commentCount - first.commentCount);
  return { member, post };
}

test('home', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  await selectFeed(page, 'Buddies');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByRole('button', { name: 'Post options' }).first().click();
  await captureScreen(page, 'post-options');
});

test('cached home while offline', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  await selectFeed(page, 'Creators');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'home-creators');

  await goOffline(page);
  await expect(page.getByText('You’re offline.').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('plus menu', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember('author'));
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await captureScreen(page, 'plus-menu');
});

test('home without posts', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await selectFeed(page, 'Buddies');
  await expect(page.getByText('No buddy posts yet')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await failRequests(page, '/feeds');
  await selectFeed(page, 'Creators');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'home-error');

  await stallRequests(page, '/feeds');
  await reloadWithoutCache(page);
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('post, viewer and comments', async ({ openApp }) => {
  const { member, post } = await findMostCommentedDemoPost();
  const page = await openApp(member, `/posts/${post.id}`);
  await page.getByRole('button', { name: 'Open full screen' }).click();
  await captureScreen(page, 'viewer');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'post');

  await page.getByRole('button', { name: 'Reply to' }).last().scrollIntoViewIfNeeded();
  await page.getByRole('textbox').pressSequentially(`Thanks @${post.author.handle[0]}`);
  await expect(page.getByRole('button', { name: 'Mention' }).first()).toBeVisible();
  await captureScreen(page, 'comments');
});

test('likers, hashtag and profile', async ({ openApp }) => {
  const { member, post } = await findMostCommentedDemoPost();
  const page = await openApp(member, `/posts/${post.id}/likes`);
  await expect(page.getByRole('heading', { name: 'Likes' })).toBeVisible();
  await captureScreen(page, 'likers');

  await page.goto(`/hashtags/${post.hashtags[0]}`);
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'hashtag');

  await page.getByRole('article').first().getByRole('link').first().click();
  await captureScreen(page, 'profile');
});

test('queued comment', async ({ openApp }) => {
  const { reader, post } = await createBuddyPost({
    audience: 'buddies',
    caption: 'A long walk by the lake. '.repeat(9),
  });
  const page = await openApp(reader, `/posts/${post.id}`);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await goOffline(page);
  await page.getByRole('textbox').fill('Take me along next time!');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await captureScreen(page, 'comment-waiting');
});

test('video', async ({ openApp }) => {
  const member = await createMember();
  const { key } = await uploadMedia(member, VIDEO_PATH);
  const post = await createPost(member, { media: [{ key }], caption: 'Evening light #outdoors' });
  const page = await openApp(member, STATIC_FILE_PATH);
  // A card's video plays only without Reduce Motion, which the app reads at launch.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto(`/posts/${post.id}`);
  await expect(page.getByRole('button', { name: 'Turn sound on' })).toBeVisible();
  await captureScreen(page, 'post-video');

  await page.getByRole('button', { name: 'Open full screen' }).click();
  await captureScreen(page, 'viewer-video');
});

test('photo viewer', async ({ openApp }) => {
  const member = await createMember();
  const uploads = await Promise.all(DEMO_PHOTO_PATHS.map((filePath) => uploadMedia(member, filePath)));
  const media = uploads.map(({ key }) => ({ key }));
  const post = await createPost(member, { media, caption: 'From seed to sunlight #homegrow' });
  const page = await openApp(member, `/posts/${post.id}`);
  await page.getByRole('button', { name: 'Open full screen' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureScreen(page, 'viewer-photos');
});
