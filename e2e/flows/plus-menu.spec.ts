import type { Page } from '@playwright/test';

import { createMember, createPost, expect, test } from '../support';

const SCROLL_DISTANCE = 300;
const BACKDROP_POSITION = { x: 20, y: 20 };

const getPlusButton = (page: Page) => page.getByRole('button', { name: 'Create', exact: true });
const getPlusMenu = (page: Page) => page.getByRole('dialog', { name: 'Create' });

test('the plus button hides while the feed scrolls down and returns when it scrolls up', async ({
  openApp,
}) => {
  const member = await createMember();
  await Promise.all([createPost(member), createPost(member), createPost(member)]);
  const page = await openApp(member);
  await page.getByRole('article').first().hover();

  await page.mouse.wheel(0, SCROLL_DISTANCE * 2);
  await expect(getPlusButton(page)).not.toBeInViewport();

  await page.mouse.wheel(0, -SCROLL_DISTANCE);
  await expect(getPlusButton(page)).toBeInViewport();
});

test('the plus menu opens again after a press on its backdrop', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await getPlusButton(page).click();
  await getPlusMenu(page).hover();
  await page.getByRole('button', { name: 'Close' }).click({ position: BACKDROP_POSITION });
  await expect(getPlusMenu(page)).toBeHidden();

  await getPlusButton(page).click();

  await expect(getPlusMenu(page)).toBeInViewport();
});
