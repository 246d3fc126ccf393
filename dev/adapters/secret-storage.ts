import type { SecretStorageAdapter } from '@/adapters/secret-storage';

/** Keeps secrets in localStorage, since a browser has no keychain. */
export const browserSecretStorage: SecretStorageAdapter = {
  readSecret: async (key) => localStorage.getItem(`secret/${key}`),
  writeSecret: async (key, value) => localStorage.setItem(`secret/${key}`, value),
  deleteSecret: async (key) => localStorage.removeItem(`secret/${key}`),
};
