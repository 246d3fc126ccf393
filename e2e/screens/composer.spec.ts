import {
  captureScreen,
  createMember,
  createPost,
  DEMO_PHOTO_PATHS,
  expect,
  failRequests,
  goOffline,
  PHOTO_PATH,
  stallRequests,
  test,
  VIDEO_PATH,
} from '../support';
import { chooseFiles, sharePost } from '../support/composer-steps';
import { API_URL } from '../support/environment';

test('new post', async ({ openApp }) => {
  const author = await createMember();
  await createPost(author, { caption: '#homegrow #homemade #homegarden', audience: 'buddies' });
  const page = await openApp(author, '/new-post');
  await expect(page.getByRole('button', { name: 'Choose from library' })).toBeVisible();
  await captureScreen(page, 'composer-empty');

  await chooseFiles(page, [VIDEO_PATH, ...DEMO_PHOTO_PATHS]);
  await page
    .getByRole('textbox', { name: 'Caption' })
    .pressSequentially('From seed to sunlight in nine weeks. #home');
  await expect(page.getByRole('button', { name: '#homegrow' })).toBeVisible();
  await captureScreen(page, 'composer');

  await page.getByRole('button', { name: 'Add alt text for photo 2' }).click();
  await captureScreen(page, 'composer-alt-text');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Who can see this' }).click();
  await captureScreen(page, 'composer-audience');
  await page.getByRole('radio', { name: /^Buddies/ }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'composer-leave');
});

test('refused file', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/new-post');
  await chooseFiles(page, { name: 'corrupt.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video') });
  await captureScreen(page, 'composer-refused');
});

test('pending posts', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await failRequests(page, '/posts', 422);
  await sharePost(page, { files: [VIDEO_PATH], caption: 'Evening at the lake' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await stallRequests(page, '/media');
  await page.route(`${API_URL}/media`, (route) => route.continue(), { times: 1 });
  await sharePost(page, {
    files: [...DEMO_PHOTO_PATHS, PHOTO_PATH],
    caption: 'From seed to sunlight in nine weeks',
  });
  await expect(page.getByText('Uploading 2 of 3')).toBeVisible();
  await captureScreen(page, 'pending-posts');

  await goOffline(page);
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await captureScreen(page, 'pending-posts-offline');
});

test('edit post', async ({ openApp }) => {
  const author = await createMember();
  const { id } = await createPost(author, {
    caption: 'Week five in the new pot. #homegrow',
    audience: 'buddies',
  });
  const page = await openApp(author, `/posts/${id}/edit`);
  await expect(page.getByRole('textbox', { name: 'Caption' })).toBeVisible();
  await captureScreen(page, 'edit-post');
});
