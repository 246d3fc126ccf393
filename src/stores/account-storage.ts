import {
  ACCOUNT_KEY_PREFIX,
  openRecordStorage,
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

  return {
    ...storage,
    async write(key, value) {
      if (useSessionStore.getState().user?.id !== accountId) {
        throw new Error(`write to collection "${name}": its account is not signed in`);
      }
      await storage.write(key, value);
    },
  };
}
