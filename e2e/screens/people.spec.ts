import type { Page } from '@playwright/test';

import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  stallRequests,
  STATIC_FILE_PATH,
  test,
} from '../support';
import { API_URL } from '../support/environment';
import { denyCamera, scanCode } from '../support/people-steps';

async function captureWhenShown(page: Page, expectedText: string, name: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test('own profile', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/profile');
  await captureWhenShown(page, 'Terpenes', 'profile-own');
  await pressButton(page, 'Followers');
  await captureWhenShown(page, '@jonas', 'profile-followers');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureWhenShown(page, 'Interests', 'profile-edit');
  await pressButton(page, 'Back');
  await goOffline(page);
  await captureWhenShown(page, 'You’re offline', 'profile-offline');
});

test('another member’s profile', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/people/aylin');
  await captureWhenShown(page, 'Author', 'profile-member');
  await page.goto('/people/charlotte_v_w');
  await captureWhenShown(page, 'No posts yet', 'profile-empty');
  await failRequests(page, '/handles');
  await page.reload();
  await captureWhenShown(page, 'That didn’t load', 'profile-error');
  await stallRequests(page, '/handles');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'profile-loading');
});

test('find people and buddies', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/find-people');
  await captureWhenShown(page, 'Shares', 'people-find');
  await pressButton(page, 'Buddy requests');
  await captureWhenShown(page, 'Decline', 'people-requests');
  await page.getByRole('tab', { name: 'Buddies' }).click();
  await captureWhenShown(page, '@jonas', 'people-buddies');
  await page.goto('/find-creators');
  await captureWhenShown(page, 'Follow', 'people-creators');
  await page.goto('/my-code');
  await captureWhenShown(page, 'Works until', 'invite-my-code');
});

test('hello after a follow', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/find-people');
  await page
    .getByRole('button', { name: /^Follow/ })
    .first()
    .click();
  await captureWhenShown(page, 'Say hello', 'people-hello');
});

test('blocked members', async ({ openApp }) => {
  const [member, blocked] = await Promise.all([
    createMember(),
    createMember({ displayName: 'Max Mustermann' }),
  ]);
  await member.api.put('/users/{id}/block', { path: { id: blocked.id } });
  await captureWhenShown(await openApp(member, '/settings/blocked'), 'Unblock', 'people-blocked');
});

test('scanner and invitation', async ({ openApp }) => {
  const { code, url } = await (await logInDemoMember()).api.put('/me/invite');
  const page = await openApp(await createMember({ displayName: 'Robin Grün' }), '/scan');
  await captureWhenShown(page, 'Point the camera', 'invite-scanner');
  await scanCode(page, url);
  await captureWhenShown(page, 'Send buddy request', 'invite-confirm');
  await denyCamera(page);
  await page.goto('/scan');
  await captureWhenShown(page, 'Camera access is off', 'invite-camera-denied');
  await pressButton(page, 'Paste a code or link');
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'That isn’t a Sepal code', 'invite-paste');
  await page.goto(`${API_URL}/invite/${code}`);
  await captureWhenShown(page, 'You’re invited', 'invite-web-page');
});

test('brand and product', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/people/clay_and_kiln');
  await captureWhenShown(page, 'Stone planter', 'brand');
  await page.getByText('Stone planter').hover();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'brand-scrolled');
  await pressButton(page, 'Stone planter');
  await captureWhenShown(page, 'See all products', 'brand-product');

  const ownerPage = await openApp(await logInDemoMember('brand'), '/profile');
  await captureWhenShown(ownerPage, 'Stone planter', 'brand-own');
  await pressButton(ownerPage, 'Add product');
  await captureScreen(ownerPage, 'brand-new-product');
  await pressButton(ownerPage, 'Back');
  for (const name of ['Stone planter', 'Product options', 'Edit product']) await pressButton(ownerPage, name);
  await captureWhenShown(ownerPage, 'Save product', 'brand-edit-product');
});

test('people search', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/find-people');
  const searchField = page.getByPlaceholder('Search by name or handle');
  await searchField.fill('mi');
  await captureWhenShown(page, '@mira_grows', 'people-search');
  await searchField.fill('nobody_here');
  await captureWhenShown(page, 'Nobody by that name', 'people-search-empty');
});

test('failed and loading suggestions', async ({ openApp }) => {
  const page = await openApp(await createMember(), STATIC_FILE_PATH);
  await failRequests(page, '/suggestions');
  await page.goto('/find-people');
  await captureWhenShown(page, 'That didn’t load', 'people-find-error');
  await stallRequests(page, '/suggestions');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'people-find-loading');
});

test('own profile without posts', async ({ openApp }) => {
  const page = await openApp(await createMember({ displayName: 'Robin Grün' }), '/profile');
  await captureWhenShown(page, 'Level 1', 'profile-own-empty');
  await pressButton(page, 'Followers');
  await captureWhenShown(page, 'No followers yet', 'profile-followers-empty');
});
