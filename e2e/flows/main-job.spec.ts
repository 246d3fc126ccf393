import type { Page } from '@playwright/test';

import { createUniqueName, DEMO_PHOTO_PATHS, expect, test, VIDEO_PATH } from '../support';
import { completeOnboarding, signUpThroughUi } from '../support/account-steps';
import { sharePost } from '../support/composer-steps';

async function registerMember(page: Page, displayName: string): Promise<void> {
  const handle = createUniqueName('user');
  await signUpThroughUi(page, { email: `${handle}@example.com` });
  await completeOnboarding(page, { handle, displayName });
}

test('an adult signs up and posts photos and a video that a second member likes and comments on', async ({
  openApp,
}) => {
  test.slow();
  const caption = `First harvest #${createUniqueName('grow')}`;
  const findPost = (page: Page) => page.getByRole('article').filter({ hasText: caption });

  const authorPage = await openApp(null);
  await registerMember(authorPage, 'Mara Lind');
  const readerPage = await openApp(null);
  await registerMember(readerPage, 'Jonas Weber');

  await test.step('the author posts', async () => {
    await sharePost(authorPage, { files: [VIDEO_PATH, ...DEMO_PHOTO_PATHS], caption });
    await expect(findPost(authorPage)).toContainText('1/3');
  });

  await test.step('the reader sees the video play in the feed', async () => {
    await readerPage.emulateMedia({ reducedMotion: 'no-preference' });
    await readerPage.reload();
    await expect(findPost(readerPage)).toContainText('Mara Lind');
    await findPost(readerPage).scrollIntoViewIfNeeded();
    await expect(findPost(readerPage).locator('video')).not.toHaveJSProperty('currentTime', 0);
  });

  await test.step('the reader likes and comments', async () => {
    await findPost(readerPage).getByRole('button', { name: 'Like', exact: true }).click();
    await findPost(readerPage).getByRole('button', { name: 'Comment', exact: true }).click();
    await readerPage.getByRole('textbox', { name: 'Add a comment…' }).fill('They look so healthy!');
    const commentResponse = readerPage.waitForResponse((response) => response.status() === 201);
    await readerPage.getByRole('button', { name: 'Send comment' }).click();
    await commentResponse;
  });

  await test.step('the author sees the like and the comment', async () => {
    await authorPage.goto(readerPage.url());
    await expect(authorPage.getByRole('button', { name: '1 like' })).toBeVisible();
    await expect(authorPage.getByText('They look so healthy!')).toBeVisible();
  });
});
