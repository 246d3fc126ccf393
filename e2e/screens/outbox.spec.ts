import { captureScreen, createMember, createPost, expect, failRequests, goOffline, test } from '../support';

test('outbox with failed and waiting items', async ({ openApp }) => {
  const member = await createMember();
  const post = await createPost(member, { caption: 'Lavender hour on the balcony' });
  const page = await openApp(member, `/posts/${post.id}`);
  await failRequests(page, `/posts/${post.id}/like`, 403);
  await page.getByRole('button', { name: /^Like/ }).first().click();
  await expect(page.getByText('1 like couldn’t be sent.').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'outbox-failure-banner');

  await goOffline(page);
  await page
    .getByRole('textbox')
    .fill('That light is wonderful. Which variety is it, and does it come back every year?');
  await page.getByRole('button', { name: /^Send/ }).click();
  await captureScreen(page, 'outbox-offline-banner');

  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Outbox' })).toBeVisible();
  await captureScreen(page, 'outbox');
});

test('outbox during a server outage', async ({ openApp }) => {
  const member = await createMember();
  const post = await createPost(member, { caption: 'Lavender hour on the balcony' });
  const page = await openApp(member, `/posts/${post.id}`);
  await page.getByRole('textbox').fill('That light is wonderful.');
  const restoreRequests = await failRequests(page, `/posts/${post.id}/comments`, 503);
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByText('1 comment is waiting.').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'outbox-delay-banner');

  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Outbox' })).toBeVisible();
  await captureScreen(page, 'outbox-delayed');

  await restoreRequests();
  await expect(page.getByText('Nothing is waiting')).toBeVisible({ timeout: 40_000 });
});

test('empty outbox', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/outbox');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await captureScreen(page, 'outbox-empty');
});
