import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters';
import { registerPushDevice, unregisterPushAfterSignOut } from '@/services/push.service';
import { signOut } from '@/stores/session.store';
import { buildMe } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { signInTestUser } from '@tests/support/session';

let unsubscribe: () => void;

beforeEach(async () => {
  mockApi.put('/me/push-token', undefined);
  await signInTestUser(buildMe());
  await registerPushDevice();
  unsubscribe = unregisterPushAfterSignOut();
});

afterEach(() => unsubscribe());

it('unregisters the phone at sign-out', async () => {
  await signOut();

  await waitFor(() => expect(getAdapters().push.unregisterDevice).toHaveBeenCalledTimes(1));
});

it('unregisters the phone when it reconnects after an offline sign-out', async () => {
  onlineManager.setOnline(false);
  await signOut();
  expect(getAdapters().push.unregisterDevice).not.toHaveBeenCalled();

  onlineManager.setOnline(true);

  await waitFor(() => expect(getAdapters().push.unregisterDevice).toHaveBeenCalledTimes(1));
});
