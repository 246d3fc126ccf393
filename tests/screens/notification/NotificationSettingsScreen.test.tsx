import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters';
import type { PushPermission } from '@/adapters/push';
import { usePushSync } from '@/hooks/notification/use-push-sync';
import { NotificationSettingsScreen } from '@/screens/notification/NotificationSettingsScreen';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { renderScreen } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

function SyncedSettingsScreen() {
  usePushSync();
  return <NotificationSettingsScreen />;
}

async function renderSettings({ granted, permission }: { granted: boolean; permission: PushPermission }) {
  const push = jest.mocked(getAdapters().push);
  push.getPermission.mockResolvedValue(permission);
  mockApi.get('/me/consents', { items: [{ kind: 'push', granted }], nextCursor: null });
  mockApi.put('/me/consents/{kind}', ({ path, body }) => ({ ...path, ...body }));
  mockApi.get('/me/notification-settings', { mutedTopics: [], showNames: false });
  const registerToken = mockApi.put('/me/push-token', undefined);
  await renderScreen(<SyncedSettingsScreen />);
  const pushSwitch = await screen.findByRole('switch', { name: 'Push notifications' });
  return { push, pushSwitch, registerToken };
}

it('does not contact the push service without consent', async () => {
  const { push } = await renderSettings({ granted: false, permission: 'granted' });

  expect(push.registerDevice).not.toHaveBeenCalled();
  expect(push.unregisterDevice).not.toHaveBeenCalled();
});

it('registers the token after consent and permission', async () => {
  const { pushSwitch, registerToken } = await renderSettings({ granted: false, permission: 'undetermined' });

  await userEvent.press(pushSwitch);
  await pressButton('Turn on');

  await waitFor(() => expect(registerToken).toHaveBeenCalledTimes(1));
});

it('unregisters the phone after a withdrawal', async () => {
  const { push, pushSwitch, registerToken } = await renderSettings({ granted: true, permission: 'granted' });
  await waitFor(() => expect(registerToken).toHaveBeenCalled());

  await userEvent.press(pushSwitch);

  await waitFor(() => expect(push.unregisterDevice).toHaveBeenCalledTimes(1));
});

it('offers the system settings when the permission is denied', async () => {
  await renderSettings({ granted: true, permission: 'denied' });

  await pressButton('Open Settings');

  expect(getAdapters().system.openSettings).toHaveBeenCalled();
});

it('says so when the phone could not be registered', async () => {
  jest.mocked(getAdapters().push).registerDevice.mockRejectedValue(new Error('service unavailable'));

  await renderSettings({ granted: true, permission: 'granted' });

  expect(await screen.findByText('We couldn’t set up this phone.')).toBeOnTheScreen();
});

it('turns a switch back when its change is refused', async () => {
  mockApi.patch('/me/notification-settings', createRefusal(500, { message: 'Please try again.' }));
  await renderSettings({ granted: true, permission: 'granted' });

  await userEvent.press(screen.getByRole('switch', { name: 'Likes' }));

  await screen.findByText('Please try again.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Likes' })).toBeChecked());
});
