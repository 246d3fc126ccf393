import {
  createMember,
  createPost,
  createUniqueName,
  expect,
  expectToast,
  goOffline,
  goOnline,
  PHOTO_PATH,
  test,
  VIDEO_PATH,
} from '../support';
import { chooseFiles, sharePost, waitForPublishedPosts } from '../support/composer-steps';
import { API_URL } from '../support/environment';

test('an offline post survives a restart and arrives once', async ({ openApp }) => {
  const author = await createMember();
  const page = await openApp(author);
  await goOffline(page);
  await sharePost(page, { files: [PHOTO_PATH, VIDEO_PATH], caption: 'Written in the forest' });
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await goOnline(page);

  expect(await waitForPublishedPosts(page, author)).toMatchObject([
    {
      caption: 'Written in the forest',
      media: [{ type: 'image' }, { type: 'video', thumbnailUrl: expect.any(String) }],
    },
  ]);
});

test('a post whose response was dropped arrives once', async ({ openApp }) => {
  const author = await createMember();
  const page = await openApp(author);
  await page.route(
    `${API_URL}/posts`,
    async (route) => {
      await author.api.post('/posts', { body: route.request().postDataJSON() });
      await route.abort();
    },
    { times: 1 },
  );

  await sharePost(page, { files: [PHOTO_PATH], caption: 'Sent from a tunnel' });

  expect(await waitForPublishedPosts(page, author)).toHaveLength(1);
});

test('a corrupt file is refused and the caption stays', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/new-post');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Week five');

  await chooseFiles(page, { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') });

  await expect(page.getByRole('alert')).toContainText('1 file was left out.');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Week five');
});

test('a draft survives a restart', async ({ openApp }) => {
  const author = await createMember();
  const page = await openApp(author, '/new-post');
  await chooseFiles(page, PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Half a thought');
  await page.getByRole('button', { name: 'Add alt text for photo 1' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('A seedling');

  await page.reload();
  await page.getByRole('button', { name: 'Share post' }).click();

  expect(await waitForPublishedPosts(page, author)).toMatchObject([
    { caption: 'Half a thought', media: [{ altText: 'A seedling' }] },
  ]);
});

test('a long press and a drag reorder the media', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/new-post');
  await chooseFiles(page, [PHOTO_PATH, VIDEO_PATH]);
  const photoTile = page.getByRole('button', { name: /Options for photo/ });
  const getTileBounds = () => photoTile.evaluate((tile): DOMRect => tile.getBoundingClientRect().toJSON());
  const { x, y, width, height } = await getTileBounds();

  await photoTile.hover();
  await page.mouse.down();
  await expect
    .poll(async () => (await getTileBounds()).width, 'the lifted tile grows')
    .toBeGreaterThan(width);
  await page.mouse.move(x + width * 1.6, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(photoTile).toHaveAccessibleName('Options for photo 2');
});

test('a suggestion completes the hashtag that is being typed', async ({ openApp }) => {
  const tag = createUniqueName('kräuter');
  await createPost(await createMember(), { caption: `#${tag}` });
  const page = await openApp(await createMember(), '/new-post');
  const captionField = page.getByRole('textbox', { name: 'Caption' });

  await captionField.pressSequentially(`Fresh #${tag.slice(0, -2)}`);
  await page.getByRole('button', { name: `#${tag}` }).click();

  await expect(captionField).toHaveValue(`Fresh #${tag} `);
});

test('an author edits the caption, alt text and audience of a post', async ({ openApp }) => {
  const author = await createMember();
  const { id } = await createPost(author);
  const page = await openApp(author, `/posts/${id}/edit`);

  await page.getByRole('textbox', { name: 'Caption' }).fill('Week six');
  await page.getByRole('button', { name: 'Add alt text for photo 1' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('A taller seedling');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Who can see this' }).click();
  await page.getByRole('radio', { name: /^Buddies/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expectToast(page, 'Your post is updated.');
  expect(await author.api.get('/posts/{id}', { path: { id } })).toMatchObject({
    caption: 'Week six',
    audience: 'buddies',
    media: [{ altText: 'A taller seedling' }],
  });
});
