import { captureScreen, createMember, createUniqueName, expect, test } from '../support';
import {
  selectInterests,
  signInThroughUi,
  signUpThroughUi,
  submitEligibility,
} from '../support/account-steps';

test('welcome and sign-up', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Google' })).toBeVisible();
  await captureScreen(page, 'welcome');
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen(page, 'sign-up');
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen(page, 'sign-up-errors');
  await page.getByRole('link', { name: 'Privacy' }).click();
  await captureScreen(page, 'legal');
});

test('provider sign-up and age refusal', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Google' }).click();
  await expect(page.getByRole('textbox', { name: 'Day' })).toBeVisible();
  await captureScreen(page, 'provider-sign-up');
  await submitEligibility(page, `0101${new Date().getFullYear() - 15}`);
  await expect(page.getByRole('button', { name: 'Back to start' })).toBeVisible();
  await captureScreen(page, 'age-refusal');
});

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp(null);
  await signInThroughUi(page, { email: 'robin@example.com', password: 'a wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await captureScreen(page, 'forgot-password');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp(null);
  const handle = createUniqueName('robin');
  await signUpThroughUi(page, { email: `${handle}@example.com` });
  await page.getByRole('textbox', { name: 'Name' }).fill('Robin');
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await expect(page.getByText('is available')).toBeVisible();
  await captureScreen(page, 'onboarding-profile');
  await page.getByRole('button', { name: 'Continue' }).click();
  await selectInterests(page);
  await captureScreen(page, 'onboarding-interests');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Step 3 of 4')).toBeVisible();
  await captureScreen(page, 'onboarding-buddies');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  await captureScreen(page, 'onboarding-tour');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'Verify your email' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('482916');
  await captureScreen(page, 'verify-email');
  await page.getByRole('button', { name: 'Use another address' }).click();
  await captureScreen(page, 'change-email');
});
