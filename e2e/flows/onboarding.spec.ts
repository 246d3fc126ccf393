import { chooseFromLibrary, createMember, createUniqueName, expect, PHOTO_PATH, test } from '../support';
import { completeProfileStep, expectHome, signUpThroughUi } from '../support/account-steps';

test('resumes at the interests step after a relaunch', async ({ openApp }) => {
  const handle = createUniqueName('resume');
  const page = await openApp(null);
  await signUpThroughUi(page, { email: `${handle}@example.com` });
  await completeProfileStep(page, { handle, displayName: 'Sam' });
  await expect(page.getByText('Step 2 of 4')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'What are you into?' })).toBeVisible();
});

test('reports a taken handle while it is typed', async ({ openApp }) => {
  const owner = await createMember();
  const page = await openApp(await createMember({ onboardingStep: 'profile' }));

  await page.getByRole('textbox', { name: 'Handle' }).fill(`@${owner.handle.toUpperCase()}`);

  await expect(page.getByText(`@${owner.handle} is taken`)).toBeVisible();
});

test('saves a profile photo from the library', async ({ openApp }) => {
  const member = await createMember({ onboardingStep: 'profile' });
  const page = await openApp(member);

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await chooseFromLibrary(page, PHOTO_PATH);

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  expect(await member.api.get('/me')).toHaveProperty('avatarUrl');
});

test('opens Home after the last page of the tour', async ({ openApp }) => {
  const page = await openApp(await createMember({ onboardingStep: 'tour' }));

  for (const title of ['Know what’s true', 'Find good places', 'Keep a private journal']) {
    await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 0.99 });
  }
  await page.getByRole('button', { name: 'Start exploring' }).click();

  await expectHome(page);
});
