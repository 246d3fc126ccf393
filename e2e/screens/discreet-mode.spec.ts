import { captureScreen, expect, logInDemoMember, pressButton, stallRequests, test } from '../support';
import { getMessageList } from '../support/chat-steps';
import { enableDiscreetMode } from '../support/privacy-steps';

test('covered notifications, chat cards and post grid', async ({ openApp }) => {
  const page = await openApp(await logInDemoMember(), '/settings/privacy');
  // Other tests share the demo account, so its notifications stay unread.
  await stallRequests(page, '/notifications/read');
  await enableDiscreetMode(page);
  await pressButton(page, 'Back');

  await pressButton(page, /^Notifications/);
  await expect(page.getByRole('heading', { name: 'New', exact: true })).toBeVisible();
  await captureScreen(page, 'discreet-notifications');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await pressButton(page, /^Aylin Demir, /);
  await expect(getMessageList(page).getByText('Saturday at six?')).toBeVisible();
  await captureScreen(page, 'discreet-chat');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await captureScreen(page, 'discreet-profile');
});
