import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { nativeDeviceLock } from '@/adapters/device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(),
}));
// Only the native module, since the library's JavaScript remembers earlier requests.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-screen-capture/build/ExpoScreenCapture');

it('reports a phone without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.NONE);

  expect(await nativeDeviceLock.authenticateOwner('Unlock')).toBe('noPasscode');
});

it('reports a cancelled prompt as a failure', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await nativeDeviceLock.authenticateOwner('Unlock')).toBe('failed');
});

it('blurs the app switcher on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await nativeDeviceLock.setPreviewHidden(true);

  expect(nativeModule.enableAppSwitcherProtection).toHaveBeenCalled();
});

it('protects the window of each new activity on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeDeviceLock.setPreviewHidden(true);
  await nativeDeviceLock.setPreviewHidden(true);

  expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(2);
});
