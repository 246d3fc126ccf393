import { signInAsync } from 'expo-apple-authentication';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { nativeIdentity } from '@/adapters/native-identity';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
  isSuccessResponse: () => false,
}));

it('omits Google when no client id is configured', async () => {
  expect(await nativeIdentity.listProviders()).toEqual(['apple']);
});

it('configures Google with the nonce of the server', async () => {
  await nativeIdentity.requestCredential('google', 'nonce-1');

  expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
});

it('resolves to null when the Apple dialog is cancelled', async () => {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await nativeIdentity.requestCredential('apple', 'nonce-1')).toBeNull();
});

it('rejects when the Apple dialog fails', async () => {
  jest.mocked(signInAsync).mockRejectedValue(new Error('authorization failed'));

  await expect(nativeIdentity.requestCredential('apple', 'nonce-1')).rejects.toThrow('authorization failed');
});
