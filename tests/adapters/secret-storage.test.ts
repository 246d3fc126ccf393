import * as SecureStore from 'expo-secure-store';

import { nativeSecretStorage } from '@/adapters/secret-storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('binds a secret to this device', async () => {
  await nativeSecretStorage.writeSecret('session.token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
