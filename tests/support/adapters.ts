import type { Adapters } from '@/adapters';
import { nativeDraftFiles } from '@/adapters/draft-files';
import { NativeHighlightedInput } from '@/adapters/highlighted-input';
import type { SecretStorageAdapter } from '@/adapters/secret-storage';

function createMemorySecretStorage(): SecretStorageAdapter {
  const secrets = new Map<string, string>();
  return {
    readSecret: async (key) => secrets.get(key) ?? null,
    writeSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

/** Creates the fake adapters that each test starts with. A test reaches them through `getAdapters()`. */
export function createTestAdapters(): Adapters {
  return {
    alarms: {
      requestPermission: jest.fn(async () => true),
      scheduleAlarm: jest.fn(async () => {}),
      cancelAlarm: jest.fn(async () => {}),
    },
    crashReport: { setEnabled: jest.fn(), reportError: jest.fn() },
    deviceLock: {
      authenticateOwner: jest.fn(async () => 'authenticated'),
      setPreviewHidden: jest.fn(async () => {}),
    },
    // jest-expo backs expo-file-system with an in-memory file system.
    draftFiles: nativeDraftFiles,
    fileExport: {
      exportFile: jest.fn(async () => {}),
      exportDownload: jest.fn(async () => {}),
      deleteLeftoverFiles: jest.fn(async () => {}),
    },
    identity: { listProviders: jest.fn(async () => []), requestCredential: jest.fn(async () => null) },
    location: { requestPosition: jest.fn(async () => null) },
    mediaPicker: { requestCameraPermission: jest.fn(async () => true), pickAssets: jest.fn(async () => []) },
    push: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      registerDevice: jest.fn(async () => 'ExponentPushToken[test]'),
      unregisterDevice: jest.fn(async () => {}),
      subscribeToMessages: jest.fn(() => () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    scanner: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      Preview: jest.fn(() => null),
    },
    secretStorage: createMemorySecretStorage(),
    system: {
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      clearImageCaches: jest.fn(async () => {}),
    },
    videoPosters: { createPoster: jest.fn(async (videoUri) => `${videoUri}.jpg`) },
    DatePicker: jest.fn(() => null),
    HighlightedInput: NativeHighlightedInput,
  };
}
