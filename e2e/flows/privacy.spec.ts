import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createMember, createPost, expect, expectToast, listMail, test } from '../support';
import { expectHome, signInThroughUi } from '../support/account-steps';
import { createBuddyPost, selectFeed } from '../support/posts';
import { enableDiscreetMode, requestDeletion, unlockApp } from '../support/privacy-steps';

const confirmDialog = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();
const expectSignedOut = (page: Page) =>
  expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

test('deletes the account and clears the phone', async ({ openApp }) => {
  const { author, reader } = await createBuddyPost();
  const page = await openApp(author, '/settings');

  await page.getByRole('button', { name: 'Consents and privacy' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await requestDeletion(page);
  await confirmDialog(page, 'Delete for good');

  await expectSignedOut(page);
  await expect(author.api.get('/me')).rejects.toThrow('401');
  await expect(reader.api.get('/handles/{handle}', { path: { handle: author.handle } })).rejects.toThrow(
    '404',
  );
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(author.id);
  await expect
    .poll(() => listMail(author.email))
    .toContainEqual(expect.objectContaining({ subject: 'Your account has been deleted' }));
});

test('downloads one archive with the media', async ({ openApp }) => {
  const member = await createMember();
  const post = await createPost(member);
  const page = await openApp(member, '/settings/privacy');

  await page.getByRole('button', { name: 'Download my data' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('sepal-data.zip');
  const archive = await readFile(await download.path());
  expect(archive.includes(`media/${post.media[0].key}.jpg`)).toBe(true);
});

test('stays signed in after a password change, then signs out everywhere', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings');

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(member.password);
  await page.getByRole('textbox', { name: 'New password' }).fill('a new passphrase');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expectToast(page, 'Your password is saved.');
  const secondPage = await openApp(null);
  await signInThroughUi(secondPage, { email: member.email, password: 'a new passphrase' });
  await expectHome(secondPage);

  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await confirmDialog(page, 'Sign out everywhere');

  await expectSignedOut(page);
  await expectSignedOut(secondPage);
});

test('locks the app and covers feed media in discreet mode', async ({ openApp }) => {
  const { author, reader } = await createBuddyPost();
  const page = await openApp(reader, '/settings/privacy');
  await enableDiscreetMode(page);

  await Promise.all([page.waitForEvent('dialog').then((prompt) => prompt.dismiss()), page.goto('/')]);
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  await unlockApp(page);
  await selectFeed(page, 'Buddies');
  await expect(page.getByRole('article')).toHaveCount(1);
  const photo = page.getByLabel(`Photo by ${author.displayName}`);
  await expect(photo).toBeHidden();
  await page.getByRole('button', { name: 'Tap to show' }).click();

  await expect(photo).toBeVisible();
});

test('replaces the feeds with a day counter until the break is ended', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings');

  await page.getByRole('button', { name: 'Take a break' }).click();
  await page.getByRole('radio', { name: '14 days' }).click();
  await page.getByRole('button', { name: 'Start my break' }).click();
  await expect(page).toHaveURL(/home/);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Day 1 of 14' })).toBeVisible();
  await expect(page.getByText('For you', { exact: true })).toBeHidden();

  await page.getByRole('button', { name: 'End break' }).click();
  await confirmDialog(page, 'End break');

  await expectHome(page);
});

test('gives consents in one place', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings/privacy');

  for (const name of ['Anonymous statistics', 'Push notifications']) {
    await page.getByRole('switch', { name }).click();
    await confirmDialog(page, 'Turn on');
    await expect(page.getByRole('switch', { name })).toContainText('Given on');
  }

  const { items } = await member.api.get('/me/consents');
  expect(items.filter(({ granted }) => granted).map(({ kind }) => kind)).toEqual(['anonStats', 'push']);
});
