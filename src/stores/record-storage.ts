import AsyncStorage from '@react-native-async-storage/async-storage';

/** Records under this key prefix are deleted when the session ends, by expiry too. */
export const SESSION_KEY_PREFIX = 'session/';

/** Records under this key prefix outlive an expired session, and are deleted by an explicit sign-out. */
export const ACCOUNT_KEY_PREFIX = 'account/';

/** What a member reads when a write fails. */
export const STORAGE_FAILURE_MESSAGE =
  'We couldn’t save that on your phone. Free up some space and try again.';

/** A collection of JSON records with one storage key each. A failed write rejects. */
export interface RecordStorage<Value> {
  read(key: string): Promise<Value | undefined>;
  readAll(): Promise<Value[]>;
  write(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

/** Deletes every record whose key starts with `keyPrefix`. */
export async function removeRecords(keyPrefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(keyPrefix));
}

/** Opens the collection under `keyPrefix`. A corrupt record, or one of another `version`, reads as absent. */
export function openRecordStorage<Value>(keyPrefix: string, version: number): RecordStorage<Value> {
  function parseRecord(json: string | null): Value | undefined {
    if (json === null) return undefined;
    try {
      const record: { version: number; value: Value } = JSON.parse(json);
      return record.version === version ? record.value : undefined;
    } catch {
      return undefined;
    }
  }

  return {
    read: async (key) => parseRecord(await AsyncStorage.getItem(keyPrefix + key)),
    async readAll() {
      const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix));
      return entries.map(([, json]) => parseRecord(json)).filter((value) => value !== undefined);
    },
    write: (key, value) => AsyncStorage.setItem(keyPrefix + key, JSON.stringify({ version, value })),
    remove: (key) => AsyncStorage.removeItem(keyPrefix + key),
  };
}
