import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAdapters } from '@/adapters';
import { openAccountStorage } from '@/stores/account-storage';
import {
  expireSession,
  getMe,
  registerSignOutCleanup,
  restoreSession,
  signOut,
  updateMe,
  useSessionStore,
} from '@/stores/session.store';
import { buildMe } from '@tests/support/fixtures';
import { signInTestUser } from '@tests/support/session';
import { resetStores } from '@tests/support/zustand-mock';

async function restartApp() {
  resetStores();
  await restoreSession();
}

async function signInWithRecord({ isCache = false } = {}) {
  const user = await signInTestUser();
  const storage = openAccountStorage<string>({ accountId: user.id, name: 'notes', version: 1, isCache });
  await storage.write('key', 'value');
  return storage;
}

describe('a restart', () => {
  it('restores the session with the latest profile', async () => {
    const user = await signInTestUser();
    updateMe({ ...user, xp: 30 });

    await restartApp();

    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', user: { id: user.id, xp: 30 } });
  });

  it('deletes a token that the keychain kept through a reinstall', async () => {
    await signInTestUser();
    await AsyncStorage.clear();

    await restartApp();

    expect(await getAdapters().secretStorage.readSecret('session.token')).toBeNull();
  });

  it('opens signed out when the keychain cannot be read', async () => {
    await signInTestUser();
    jest.spyOn(getAdapters().secretStorage, 'readSecret').mockRejectedValue(new Error('keychain failure'));

    await restartApp();

    expect(useSessionStore.getState().status).toBe('signedOut');
  });
});

it("ignores an update with another account's profile", async () => {
  const user = await signInTestUser();

  updateMe(buildMe());

  expect(getMe()).toEqual(user);
});

describe('signing out', () => {
  it('leaves no record in storage', async () => {
    await signInWithRecord();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('deletes the token', async () => {
    await signInTestUser();

    await signOut();

    expect(await getAdapters().secretStorage.readSecret('session.token')).toBeNull();
  });

  it('clears the image caches', async () => {
    await signInTestUser();

    await signOut();

    expect(getAdapters().system.clearImageCaches).toHaveBeenCalled();
  });

  it("runs a feature's clean-up even when another fails", async () => {
    const user = await signInTestUser();
    const cleanup = jest.fn();
    registerSignOutCleanup(jest.fn().mockRejectedValueOnce(new Error('clean-up failure')));
    registerSignOutCleanup(cleanup);

    await signOut();

    expect(cleanup).toHaveBeenCalledWith(user.id);
  });

  it('makes a late write fail', async () => {
    const storage = await signInWithRecord();

    await signOut();

    await expect(storage.write('key', 'late value')).rejects.toThrow('not signed in');
  });
});

describe('an expired session', () => {
  it("keeps the account's records", async () => {
    const storage = await signInWithRecord();

    await expireSession();

    expect(await storage.readAll()).toEqual(['value']);
  });

  it("deletes the account's caches", async () => {
    const storage = await signInWithRecord({ isCache: true });

    await expireSession();

    expect(await storage.readAll()).toEqual([]);
  });
});
