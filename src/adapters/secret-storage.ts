import * as SecureStore from 'expo-secure-store';

/** Stores values of up to 2 KB in the keychain. A key holds letters, digits, `.`, `-` and `_`. */
export interface SecretStorageAdapter {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

// A backup that is restored onto another phone must not carry a secret with it.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Secret storage on expo-secure-store. */
export const nativeSecretStorage: SecretStorageAdapter = {
  readSecret: (key) => SecureStore.getItemAsync(key, options),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
};
