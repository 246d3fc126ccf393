import { createMember, createPost, createUniqueName, expect, test } from '../support';
import { completeProfileStep, expectHome, selectInterests, signUpThroughUi } from '../support/account-steps';
import { denyCamera, scanCode, waitForSharedText } from '../support/people-steps';
import { selectFeed } from '../support/posts';

test('a scanned and accepted QR code puts both members in each other’s buddies feed', async ({ openApp }) => {
  const [owner, scanner] = await Promise.all([createMember(), createMember()]);
  const [ownerPost, scannerPost] = await Promise.all([createPost(owner), createPost(scanner)]);
  const ownerPage = await openApp(owner, '/my-code');
  await expect(ownerPage.getByRole('img', { name: 'Your QR code' })).toBeVisible();
  const scannerPage = await openApp(scanner, '/scan');

  await scanCode(scannerPage, (await owner.api.put('/me/invite')).url);
  await scannerPage.getByRole('button', { name: 'Send buddy request' }).click();
  await ownerPage.getByRole('button', { name: 'Buddy requests' }).click();
  const acceptance = ownerPage.waitForResponse(`**/users/${scanner.id}/buddy`);
  await ownerPage.getByRole('button', { name: 'Accept' }).click();
  await acceptance;

  await scannerPage.getByRole('button', { name: 'Done' }).click();
  await selectFeed(scannerPage, 'Buddies');
  await expect(scannerPage.getByRole('article')).toHaveText([new RegExp(ownerPost.caption)]);
  await ownerPage.goto('/');
  await selectFeed(ownerPage, 'Buddies');
  await expect(ownerPage.getByRole('article')).toHaveText([new RegExp(scannerPost.caption)]);
});

test('the scanner explains a denied camera and offers the invite link', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await denyCamera(page);

  await page.getByRole('button', { name: 'Find people' }).click();
  await page.getByRole('button', { name: 'Scan a code' }).click();

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  const sharedText = waitForSharedText(page);
  await page.getByRole('button', { name: 'Share invite link' }).click();
  expect(await sharedText).toContain((await member.api.put('/me/invite')).url);
});

test('an invite link opens once after sign-up, a relaunch and onboarding', async ({ openApp }) => {
  const owner = await createMember();
  const { code } = await owner.api.put('/me/invite');
  const handle = createUniqueName('invitee');
  const page = await openApp(null, `/invite/${code}`);
  await signUpThroughUi(page, { email: `${handle}@example.com` });
  await completeProfileStep(page, { handle, displayName: 'Sam' });
  await expect(page.getByText('Step 2 of 4')).toBeVisible();

  await page.goto('/');
  await selectInterests(page);
  for (const name of ['Continue with 3', 'Continue', 'Skip', 'Send buddy request'])
    await page.getByRole('button', { name, exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  const requests = await owner.api.get('/me/buddies/{state}', { path: { state: 'incoming' } });
  expect(requests.items.map(({ user }) => user.handle)).toEqual([handle]);
  await page.goto('/');
  await expectHome(page);
  await expect(page.getByRole('heading', { name: 'Invitation' })).toBeHidden();
});

test('an edited name, handle and bio appear on the own profile', async ({ openApp }) => {
  const handle = createUniqueName('edited');
  const page = await openApp(await createMember(), '/profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Robin Grün');
  await page.getByRole('textbox', { name: 'Handle' }).fill(`@${handle.toUpperCase()}`);
  await page.getByRole('textbox', { name: 'Bio' }).fill('Balcony gardener');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Robin Grün' })).toBeVisible();
  await expect(page.getByText(`@${handle} · Level 1`)).toBeVisible();
  await expect(page.getByText('Balcony gardener')).toBeVisible();
});

test('a blocked member is absent from the search until they are unblocked', async ({ openApp }) => {
  const [member, other] = await Promise.all([createMember(), createMember()]);
  const page = await openApp(member, '/find-people');
  const searchResult = page.getByRole('button', { name: other.displayName });
  await page.getByRole('searchbox').fill(other.handle);
  await expect(page.getByText('Suggested for you')).toBeHidden();
  await searchResult.click();

  for (const name of ['Profile options', `Block @${other.handle}`, 'Block'])
    await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('Nobody by that name')).toBeVisible();

  await page.goto('/settings');
  for (const name of ['Blocked members 1', `Unblock ${other.displayName}`, 'Unblock'])
    await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();

  await page.goto('/find-people');
  await page.getByRole('searchbox').fill(other.handle);
  await expect(page.getByText(`@${other.handle}`)).toBeVisible();
});
