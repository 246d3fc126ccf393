import {
  ACCOUNT_KEY_PREFIX,
  openRecordStorage,
  removeRecords,
  SESSION_KEY_PREFIX,
  type RecordStorage,
} from './record-storage';
import { useSessionStore } from './session.store';

interface AccountStorageOptions {
  accountId: string;
  /** The collection's name, such as `drafts`. */
  name: string;
  /** The format version of its records. */
  version: number;
  /** A cache is also deleted when the session expires. Other records wait for the account to sign in again. */
  isCache?: boolean;
}

/** Opens one account's collection. Writes reject once that account is signed out, so none outlives the clean-up. */
export function openAccountStorage<Value>(options: AccountStorageOptions): RecordStorage<Value> {
  const { accountId, name, version, isCache } = options;
  const keyPrefix = `${isCache ? SESSION_KEY_PREFIX : ACCOUNT_KEY_PREFIX}${accountId}/${name}/`;
  const storage = openRecordStorage<Value>(keyPrefix, version);

  async function writeWhileSignedIn(key: string, value: Value): Promise<void> {
    if (useSessionStore.getState().user?.id !== accountId) {
      throw new Error(`write to collection "${name}": its account is not signed in`);
    }
    await storage.write(key, value);
  }

  // Storage may be full, and caches can be fetched again whereas a member's own input cannot.
  async function writeEvictingCaches(key: string, value: Value): Promise<void> {
    try {
      await writeWhileSignedIn(key, value);
    } catch {
      await removeRecords(`${SESSION_KEY_PREFIX}${accountId}/`);
      await writeWhileSignedIn(key, value);
    }
  }

  return { ...storage, write: isCache ? writeWhileSignedIn : writeEvictingCaches };
}
