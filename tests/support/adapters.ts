import type { Adapters } from '@/adapters';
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
    crashReport: { setEnabled: jest.fn(), reportError: jest.fn() },
    identity: { listProviders: jest.fn(async () => []), requestCredential: jest.fn(async () => null) },
    secretStorage: createMemorySecretStorage(),
    system: {
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      clearImageCaches: jest.fn(async () => {}),
    },
  };
}
