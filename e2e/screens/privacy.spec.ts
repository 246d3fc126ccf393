import {
  captureScreen,
  createMember,
  expect,
  failRequests,
  logInDemoMember,
  reloadWithoutCache,
  stallRequests,
  test,
} from '../support';
import { API_URL } from '../support/environment';
import { enableDiscreetMode, requestDeletion, unlockApp } from '../support/privacy-steps';
import { selectSearchResult } from '../support/spots';

test('consents and discreet mode', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/settings/privacy');
  await enableDiscreetMode(page);
  await captureScreen(page, 'privacy');

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await captureScreen(page, 'privacy-lock');

  await unlockApp(page);
  await captureScreen(page, 'privacy-covered-feed');
});

test('spots in discreet mode', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/settings/privacy');
  await enableDiscreetMode(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await selectSearchResult(page, 'Sunset jetty');
  const accessTag = page.getByText('Buddies only', { exact: true });
  await accessTag.waitFor();
  await captureScreen(page, 'privacy-covered-map');

  await accessTag.click();
  await page.getByRole('button', { name: 'Post here' }).waitFor();
  await captureScreen(page, 'privacy-covered-spot');
});

test('consents that fail to load', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/privacy');
  await failRequests(page, '/me/consents');
  await reloadWithoutCache(page);

  await expect(page.getByText('We couldn’t load your consents.')).toBeVisible();
  await captureScreen(page, 'privacy-error');
});

test('deletion and download', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/privacy');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'privacy-delete');

  await requestDeletion(page);
  await captureScreen(page, 'privacy-delete-dialog');

  await page.getByRole('button', { name: 'Keep my account' }).click();
  await page.getByRole('button', { name: 'Get my data' }).click();
  await stallRequests(page, '/me/export');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await captureScreen(page, 'privacy-download');
});

test('break', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/break');
  await expect(page.getByRole('button', { name: 'Start my break' })).toBeVisible();
  await captureScreen(page, 'break-start');

  await page.getByRole('button', { name: 'Start my break' }).click();
  await expect(page).toHaveURL(/home/);
  await captureScreen(page, 'break-home');
});

test('settings and password', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'privacy-settings');

  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(page, 'privacy-password');
});

test('contact and web pages', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('link', { name: 'Contact' }).click();
  await expect(page.getByRole('button', { name: 'Write to us' })).toBeVisible();
  await captureScreen(page, 'privacy-contact');

  await page.goto(`${API_URL}/delete-account`);
  await captureScreen(page, 'privacy-web-page');
});
