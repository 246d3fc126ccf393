import { format, subYears } from 'date-fns';

import { createMember, createUniqueName, expect, goOffline, test } from '../support';
import { completeOnboarding, signUpThroughUi, submitEligibility } from '../support/account-steps';

const MINOR_BIRTH_DATE_DIGITS = format(subYears(new Date(), 17), 'ddMMyyyy');

test('refuses a 17-year-old and creates no account', async ({ openApp }) => {
  const email = `${createUniqueName('minor')}@example.com`;
  const page = await openApp(null);

  await signUpThroughUi(page, { email, birthDateDigits: MINOR_BIRTH_DATE_DIGITS });
  await expect(page.getByRole('heading', { name: 'Sepal is for adults' })).toBeVisible();

  // The address would be refused as taken if the first attempt had stored it.
  await page.getByRole('button', { name: 'Back to start' }).click();
  await signUpThroughUi(page, { email });
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});

test('keeps the input when the address is taken', async ({ openApp }) => {
  const { email } = await createMember();
  const page = await openApp(null);

  await signUpThroughUi(page, { email });

  await expect(page.getByRole('alert')).toContainText(/already/i);
  await expect(page.getByRole('textbox', { name: 'Year' })).toHaveValue('1990');
});

for (const provider of ['Google', 'Apple']) {
  test(`signs up with ${provider} after asking for a birth date`, async ({ openApp }) => {
    const page = await openApp(null);

    await page.getByRole('button', { name: provider }).click();
    await submitEligibility(page);

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Robin');
    await completeOnboarding(page, { handle: createUniqueName('robin'), displayName: 'Robin' });
  });

  test(`refuses a 17-year-old who signs up with ${provider}`, async ({ openApp }) => {
    const page = await openApp(null);

    await page.getByRole('button', { name: provider }).click();
    await submitEligibility(page, MINOR_BIRTH_DATE_DIGITS);

    await expect(page.getByRole('heading', { name: 'Sepal is for adults' })).toBeVisible();
  });
}

test('names the operator below the privacy text', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('link', { name: 'Privacy' }).click();

  await expect(page.getByText('Example Operator GmbH')).toBeVisible();
});

test('shows the community rules while signed out and offline', async ({ openApp }) => {
  const page = await openApp(null);
  await goOffline(page);

  await page.getByRole('link', { name: 'Community rules' }).click();

  await expect(page.getByRole('heading', { name: 'Child safety' })).toBeVisible();
});
