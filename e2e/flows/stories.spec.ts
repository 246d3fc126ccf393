import {
  chooseFromLibrary,
  connectBuddies,
  createBuddies,
  createMember,
  expect,
  expectToast,
  PORTRAIT_PHOTO_PATH,
  test,
  uploadMedia,
  VIDEO_PATH,
} from '../support';
import {
  addStoryTag,
  ageStory,
  createStory,
  getRailTile,
  openPausedStory,
  startDrag,
} from '../support/stories';

test('the author sees who hearted a story, and finds it in the archive after 24 hours', async ({
  openApp,
}) => {
  const [author, viewer] = await createBuddies();
  const authorPage = await openApp(author);
  await authorPage.getByRole('button', { name: 'Add a story' }).click();
  await chooseFromLibrary(authorPage, PORTRAIT_PHOTO_PATH);
  await authorPage.getByRole('button', { name: 'Share story' }).click();
  await expectToast(authorPage, 'Added to your story.');

  const viewerPage = await openApp(viewer);
  await openPausedStory(viewerPage, () => getRailTile(viewerPage, author.handle).click());
  const heartResponse = viewerPage.waitForResponse(/\/heart$/);
  await viewerPage.getByRole('button', { name: 'Like', exact: true }).click();
  await heartResponse;

  await openPausedStory(authorPage, () => authorPage.getByRole('button', { name: 'Your story' }).click());
  await authorPage.getByRole('button', { name: 'Viewers: 1 view, 1 heart' }).click();
  await expect(authorPage.getByRole('img', { name: `${viewer.displayName} sent a heart` })).toBeVisible();

  const { items } = await author.api.get('/users/{id}/stories', { path: { id: author.id } });
  await ageStory(items[0].id);
  await authorPage.goto('/story-archive');
  await expect(authorPage.getByRole('button', { name: /^Story from .*, 1 view$/ })).toBeVisible();
  await viewerPage.goto(`/stories/${items[0].id}`);
  await expect(viewerPage.getByText('This story is gone')).toBeVisible();
});

test('blocking a member closes their story and takes them off the rail', async ({ openApp }) => {
  const [author, viewer] = await createBuddies();
  await createStory(author);
  const page = await openApp(viewer);
  await openPausedStory(page, () => getRailTile(page, author.handle).click());

  await page.getByRole('button', { name: 'Story options' }).click();
  await page.getByRole('button', { name: `Block @${author.handle}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('Stories from buddies and people you follow appear here.')).toBeVisible();
  await expect(getRailTile(page, author.handle)).toBeHidden();
});

test('a dragged and restyled tag is published where it was dropped', async ({ openApp }) => {
  const [author, viewer] = await createBuddies();
  const page = await openApp(author, '/new-story');
  await chooseFromLibrary(page, PORTRAIT_PHOTO_PATH);
  const tag = await addStoryTag(page, viewer.handle);

  await startDrag(tag, 120, 211);
  await page.mouse.up();
  await tag.click();
  await page.getByRole('button', { name: 'Share story' }).click();

  await expectToast(page, 'Added to your story.');
  const { items } = await viewer.api.get('/users/{id}/stories', { path: { id: author.id } });
  // The 844 px high frame is 475 px wide and starts 42 px left of the screen.
  expect(items[0].tags).toMatchObject([{ x: expect.closeTo(0.342), y: expect.closeTo(0.25), style: 'dark' }]);
});

test('a tag dropped on the bin is removed', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/new-story');
  await chooseFromLibrary(page, PORTRAIT_PHOTO_PATH);
  const tag = await addStoryTag(page, 'clay_and_kiln');

  await startDrag(tag, 195, 800);
  await page.mouse.up();

  await expect(tag).toBeHidden();
  await expect(page.getByRole('button', { name: 'Share story' })).toBeVisible();
});

test('a sideways swipe shows the next member, and a downward swipe closes the viewer', async ({
  openApp,
}) => {
  const [[author, viewer], nextAuthor] = await Promise.all([createBuddies(), createMember()]);
  await connectBuddies(nextAuthor, viewer);
  await createStory(nextAuthor, { altText: 'Second member' });
  await createStory(author, { altText: 'First member' });
  const page = await openApp(viewer);
  await openPausedStory(page, () => getRailTile(page, author.handle).click());

  await openPausedStory(page, async () => {
    await startDrag(page.getByRole('button', { name: 'Next story' }), 5, 422);
    await page.mouse.up();
    await expect(page.getByRole('img', { name: 'Second member' }).first()).toBeVisible();
  });

  await startDrag(page.getByRole('button', { name: 'Next story' }), 260, 740);
  await page.mouse.up();
  await expect(getRailTile(page, nextAuthor.handle)).toHaveAccessibleName(/seen$/);
});

test('a video story plays muted and is followed by the next story', async ({ openApp }) => {
  const [author, viewer] = await createBuddies();
  await createStory(author, { mediaKey: (await uploadMedia(author, VIDEO_PATH)).key });
  await createStory(author);
  const page = await openApp(viewer);

  await getRailTile(page, author.handle).click();

  const video = page.locator('video:visible');
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);
  await page.getByRole('progressbar', { name: 'Story 2 of 2' }).waitFor();
});
