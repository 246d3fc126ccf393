import { expect, type Page } from '@playwright/test';

import { listMail } from './members';

/** Types a birth date given as DDMMYYYY; the fields advance by themselves. */
async function typeBirthDate(page: Page, digits = '20041990'): Promise<void> {
  await page.getByRole('textbox', { name: 'Day' }).click();
  await page.keyboard.type(digits);
}

/** Enters the birth date, accepts the rules and submits a sign-up form. */
export async function submitEligibility(page: Page, birthDateDigits?: string): Promise<void> {
  await typeBirthDate(page, birthDateDigits);
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Signs up with an email address, starting at the welcome screen. */
export async function signUpThroughUi(
  page: Page,
  account: { email: string; birthDateDigits?: string },
): Promise<void> {
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long passphrase');
  await submitEligibility(page, account.birthDateDigits);
}

/** Signs in, starting at the welcome screen. */
export async function signInThroughUi(
  page: Page,
  credentials: { email: string; password: string },
): Promise<void> {
  await page.getByRole('button', { name: 'Already a member?' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(credentials.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

interface ProfileInput {
  handle: string;
  displayName: string;
}

/** Fills in and submits the first step of onboarding. */
export async function completeProfileStep(page: Page, { handle, displayName }: ProfileInput): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Selects three interests. */
export async function selectInterests(page: Page): Promise<void> {
  for (const name of ['Growing', 'Cooking', 'Terpenes']) await page.getByRole('checkbox', { name }).click();
}

/** Goes through every step of onboarding, and waits for Home. */
export async function completeOnboarding(page: Page, profile: ProfileInput): Promise<void> {
  await completeProfileStep(page, profile);
  await selectInterests(page);
  await page.getByRole('button', { name: 'Continue with 3' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expectHome(page);
}

/** Waits until the app shows Home. */
export async function expectHome(page: Page): Promise<void> {
  await expect(page.getByText('For you', { exact: true })).toBeVisible();
}

/** Waits until `address` has received `mailCount` mails, and returns the code in the newest. */
export async function waitForMailedCode(address: string, mailCount: number): Promise<string> {
  await expect.poll(() => listMail(address)).toHaveLength(mailCount);
  const [newestMail] = await listMail(address);
  const code = /\b\d{6}\b/.exec(newestMail.text)?.[0];
  if (!code) throw new Error(`the mail "${newestMail.subject}" contains no six-digit code`);
  return code;
}
