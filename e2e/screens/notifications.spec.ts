import {
  captureScreen,
  createMember,
  createPost,
  expect,
  failRequests,
  goOffline,
  logInDemoMember,
  reloadWithoutCache,
  stallRequests,
  test,
} from '../support';
import { createComment } from '../support/posts';

test('notifications', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember());
  // Other tests share the demo account, so its notifications stay unread.
  await stallRequests(page, '/notifications/read');
  const bell = page.getByRole('button', { name: /^Notifications, / });
  await expect(bell).toBeVisible();
  await captureScreen(page, 'notifications-bell');

  await bell.click();
  await expect(page.getByRole('heading', { name: 'New', exact: true })).toBeVisible();
  await captureScreen(page, 'notifications');
});

test('notifications that call for an answer, offline', async ({ openApp }) => {
  const [member, other] = await Promise.all([
    createMember(),
    createMember({ displayName: 'Maximiliane von Hohenberg' }),
  ]);
  await createComment(
    other,
    await createPost(member),
    'That light is wonderful. Which variety is it, and does it come back every year?',
  );
  await other.api.put('/users/{id}/follow', { path: { id: member.id } });
  await other.api.put('/users/{id}/buddy', { path: { id: member.id } });
  const page = await openApp(member, '/notifications');
  await expect(page.getByRole('button', { name: 'Decline' })).toBeVisible();

  await goOffline(page);
  await captureScreen(page, 'notifications-offline');
});

test('notifications without rows', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/notifications');
  await expect(page.getByText('All quiet for now')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await failRequests(page, '/notifications');
  await page.getByRole('tab', { name: 'Likes' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await stallRequests(page, '/notifications');
  await reloadWithoutCache(page);
  await expect(page.getByRole('tab', { name: 'Likes' })).toBeVisible();
  await captureScreen(page, 'notifications-loading');
});

test('notification settings', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/settings/notifications');
  const pushSwitch = page.getByRole('switch', { name: 'Push notifications' });
  await expect(pushSwitch).toBeVisible();
  await captureScreen(page, 'notification-settings-off');

  await pushSwitch.click();
  await captureScreen(page, 'notification-settings-consent');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('switch', { name: 'Likes' }).click();
  await captureScreen(page, 'notification-settings');

  await page.evaluate(() => localStorage.setItem('dev/push-denied', 'true'));
  await page.reload();
  await page.getByRole('switch', { name: 'Show names' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});
