import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { getAdapters } from '@/adapters';

import { openAccountStorage } from '../account-storage';
import { ACCOUNT_KEY_PREFIX, removeRecords, type RecordStorage } from '../record-storage';
import { registerSignOutCleanup } from '../session.store';

const COLLECTION_NAME = 'journal';
const FORMAT_VERSION = 1;
// A sealed value is the base64 of a 12-byte nonce, the AES-256-GCM ciphertext and a 16-byte tag.
const NONCE_BASE64_LENGTH = 16;
const TAG_BYTE_COUNT = 16;

const getSecretName = (accountId: string) => `journal.key.${accountId}`;

registerSignOutCleanup((accountId) => getAdapters().secretStorage.deleteSecret(getSecretName(accountId)));

async function encryptValue(value: unknown, key: AESEncryptionKey): Promise<string> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(JSON.stringify(value)), key);
  return sealedData.combined('base64');
}

/** Returns undefined if `sealedValue` is corrupt or was encrypted with another key. */
async function decryptValue<Value>(sealedValue: string, key: AESEncryptionKey): Promise<Value | undefined> {
  try {
    // Unlike fromParts, fromCombined accepts no base64 on Android.
    const sealedData = AESSealedData.fromParts(
      sealedValue.slice(0, NONCE_BASE64_LENGTH),
      sealedValue.slice(NONCE_BASE64_LENGTH),
      TAG_BYTE_COUNT,
    );
    return JSON.parse(new TextDecoder().decode(await aesDecryptAsync(sealedData, key)));
  } catch {
    return undefined;
  }
}

/** One account's journal records, encrypted with a key that is kept in the keychain. Writes must not overlap. */
export class EncryptedStorage {
  private readonly accountId: string;
  private readonly storage: RecordStorage<string>;
  private key: AESEncryptionKey | undefined;

  constructor(accountId: string) {
    this.accountId = accountId;
    this.storage = openAccountStorage({ accountId, name: COLLECTION_NAME, version: FORMAT_VERSION });
  }

  /** Loads the key, if there is one. It must have resolved before any read or write. */
  async loadKey(): Promise<void> {
    const encodedKey = await getAdapters().secretStorage.readSecret(getSecretName(this.accountId));
    if (encodedKey) this.key = await AESEncryptionKey.import(encodedKey, 'hex');
  }

  /** Reads a record. It is unreadable if it is corrupt, or came in a backup, which holds no key. */
  async read<Value>(name: string): Promise<{ value?: Value; isUnreadable: boolean }> {
    const sealedValue = await this.storage.read(name);
    if (sealedValue === undefined) return { isUnreadable: false };
    const value = this.key && (await decryptValue<Value>(sealedValue, this.key));
    return { value, isUnreadable: value === undefined };
  }

  async write(name: string, value: unknown): Promise<void> {
    this.key ??= await this.createKey();
    await this.storage.write(name, await encryptValue(value, this.key));
  }

  /** Deletes the key, and then every record. */
  async erase(): Promise<void> {
    await getAdapters().secretStorage.deleteSecret(getSecretName(this.accountId));
    this.key = undefined;
    await removeRecords(`${ACCOUNT_KEY_PREFIX}${this.accountId}/${COLLECTION_NAME}/`);
  }

  private async createKey(): Promise<AESEncryptionKey> {
    const key = await AESEncryptionKey.generate();
    await getAdapters().secretStorage.writeSecret(getSecretName(this.accountId), await key.encoded('hex'));
    return key;
  }
}
