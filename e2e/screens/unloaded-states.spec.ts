import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
  STATIC_FILE_PATH,
  test,
} from '../support';

const unknownId = randomUUID();

/** The screens whose own spec captures no loading, error and offline states. */
const FETCHING_SCREENS = [
  { name: 'post', path: `/posts/${unknownId}`, apiPath: '/posts' },
  { name: 'hashtag', path: '/hashtags/homegrow', apiPath: '/hashtags' },
  { name: 'learn-articles', path: '/articles', apiPath: '/articles' },
  { name: 'learn-article', path: `/articles/${unknownId}`, apiPath: '/articles' },
  { name: 'learn-recipes', path: '/recipes', apiPath: '/recipes' },
  { name: 'learn-recipe', path: `/recipes/${unknownId}`, apiPath: '/recipes' },
  { name: 'learn-wheel', path: '/learn/aromas', apiPath: '/terpenes' },
  { name: 'learn-tree', path: '/learn/cannabinoids', apiPath: '/cannabinoids' },
  { name: 'brand-product', path: `/products/${unknownId}`, apiPath: '/products' },
  { name: 'spot', path: `/spots/${unknownId}`, apiPath: '/spots' },
  { name: 'invite-my-code', path: '/my-code', apiPath: '/me/invite' },
  { name: 'quiz-daily', path: '/quiz/daily', apiPath: '/quiz' },
  { name: 'quiz-leaderboard', path: '/leaderboard', apiPath: '/leaderboard' },
];

/** The screens that a new member finds empty, or whose record does not exist. */
const EMPTY_SCREENS = [
  { name: 'post-unavailable', path: `/posts/${unknownId}` },
  { name: 'profile-unavailable', path: '/people/nobody_here' },
  { name: 'learn-article-unavailable', path: `/articles/${unknownId}` },
  { name: 'hashtag-empty', path: '/hashtags/nothinghere' },
  { name: 'people-buddies-empty', path: '/buddies' },
  { name: 'people-blocked-empty', path: '/settings/blocked' },
  { name: 'chat-requests-empty', path: '/chats/requests' },
  { name: 'chat-new-empty', path: '/chats/new' },
];

for (const { name, path, apiPath } of FETCHING_SCREENS) {
  test(`${name} failed, offline and loading`, async ({ openApp }) => {
    const page = await openApp(await createMember(), STATIC_FILE_PATH);
    await failRequests(page, apiPath);
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await goOffline(page);
    await captureScreen(page, `${name}-offline`);

    await stallRequests(page, apiPath);
    await goOnline(page);
    await captureScreen(page, `${name}-loading`);
  });
}

for (const { name, path } of EMPTY_SCREENS) {
  test(name, async ({ openApp }) => {
    const page = await openApp(await createMember(), path);
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, name);
  });
}
