import {
  captureScreen,
  chooseFromLibrary,
  createMember,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  PORTRAIT_PHOTO_PATH,
  pressButton,
  reloadWithoutCache,
  stallRequests,
  test,
} from '../support';
import { addStoryTag, createStory, getRailTile } from '../support/stories';

test('story rail and viewer', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  // Other tests share the demo account, so its stories stay unseen.
  await page.route('**/stories/*/view', (route) => route.fulfill({ status: 204 }));
  await expect(getRailTile(page, 'jonas')).toBeVisible();
  await captureScreen(page, 'story-rail');

  for (const [handle, name] of Object.entries({
    jonas: 'story-viewer',
    aylin: 'story-card',
    ravi: 'story-square',
  })) {
    await getRailTile(page, handle).click();
    await pressButton(page, 'Pause');
    await captureScreen(page, name);
    await pressButton(page, 'Close');
  }
});

test('own story and archive', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  await pressButton(page, 'Your story');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'story-own');

  await page.getByRole('button', { name: /^Viewers/ }).click();
  await expect(page.getByRole('img', { name: 'Lou Fischer sent a heart' })).toBeVisible();
  await captureScreen(page, 'story-viewers');

  await page.goto('/story-archive');
  await expect(page.getByRole('button', { name: /^Story from/ }).first()).toBeVisible();
  await captureScreen(page, 'story-archive');
});

test('story editor', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await pressButton(page, 'Add a story');
  await captureScreen(page, 'story-source');

  await chooseFromLibrary(page, PORTRAIT_PHOTO_PATH);
  await addStoryTag(page, 'mira_grows');
  await addStoryTag(page, 'clay_and_kiln');
  await captureScreen(page, 'story-editor');

  await pressButton(page, 'Tag someone');
  await captureScreen(page, 'story-tag-sheet');
  await page.mouse.click(195, 150);

  await goOffline(page);
  await pressButton(page, 'Share story');
  await expect(page.getByRole('button', { name: 'New story: Waiting' })).toBeVisible();
  await captureScreen(page, 'story-waiting');
});

test('story states', async ({ openApp }) => {
  const member = await createMember();
  const story = await createStory(member);
  const page = await openApp(member, '/story-archive');
  await expect(page.getByText('No past stories yet')).toBeVisible();
  await captureScreen(page, 'story-archive-empty');

  await failRequests(page, '/stories');
  await page.goto(`/stories/${story.id}`);
  await expect(page.getByText('This story didn’t load')).toBeVisible();
  await captureScreen(page, 'story-error');

  await pressButton(page, 'Close');
  await stallRequests(page, '/stories');
  await reloadWithoutCache(page);
  await expect(page.getByRole('button', { name: 'Add a story' })).toBeVisible();
  await captureScreen(page, 'story-rail-loading');
});
