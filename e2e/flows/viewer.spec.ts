import type { Page } from '@playwright/test';

import {
  createMember,
  createPost,
  expect,
  PHOTO_PATH,
  test as baseTest,
  uploadMedia,
  VIDEO_PATH,
} from '../support';

const test = baseTest.extend<{ viewerPage: Page }>({
  viewerPage: async ({ openApp }, provideFixture) => {
    const member = await createMember();
    const [photo, video] = await Promise.all([
      uploadMedia(member, PHOTO_PATH),
      uploadMedia(member, VIDEO_PATH),
    ]);
    const post = await createPost(member, {
      media: [{ key: photo.key, altText: 'A leaf' }, { key: video.key }],
    });
    const page = await openApp(member, `/posts/${post.id}`);
    await page.getByRole('button', { name: 'Open full screen' }).click();
    await page.getByRole('img', { name: 'A leaf' }).hover();
    await provideFixture(page);
  },
});

async function swipeBy(page: Page, deltaX: number, deltaY: number) {
  await page.mouse.move(330, 300);
  await page.mouse.down();
  await page.mouse.move(330 + deltaX, 300 + deltaY, { steps: 20 });
  await page.mouse.up();
}

test('a sideways swipe shows the next item, whose video plays muted', async ({ viewerPage }) => {
  await swipeBy(viewerPage, -300, 0);

  await expect(viewerPage.getByText('2 of 2')).toBeVisible();
  await expect(viewerPage.locator('video')).toHaveJSProperty('paused', false);
  await expect(viewerPage.locator('video')).toHaveJSProperty('muted', true);
});

test('a downward swipe closes the viewer', async ({ viewerPage }) => {
  await swipeBy(viewerPage, 0, 300);

  await expect(viewerPage.getByRole('button', { name: 'Open full screen' })).toBeVisible();
});

test('a double tap enlarges the photo', async ({ viewerPage }) => {
  const photo = viewerPage.getByRole('img', { name: 'A leaf' });
  const getPhotoWidth = () => photo.locator('img').evaluate((image) => image.getBoundingClientRect().width);
  const initialWidth = await getPhotoWidth();

  await photo.dblclick();

  await expect.poll(getPhotoWidth).toBeGreaterThan(initialWidth * 2);
});
