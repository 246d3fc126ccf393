import { create } from 'zustand';

import { openAccountStorage } from './account-storage';
import type { RecordStorage } from './record-storage';
import { subscribeToAccountChange, useSessionStore } from './session.store';
import { watchDraftWrite } from './storage-failure.store';

const STATE_KEY = 'state';

const restorers: ((accountId: string) => Promise<void>)[] = [];

/**
 * Creates, at module level, a zustand store of JSON state that is saved for the signed-in account.
 * It holds that account's saved state before its first screen renders, and `initialState` once it is signed out.
 */
export function createAccountStore<State extends object>(options: {
  name: string;
  version: number;
  initialState: State;
}) {
  const { name, version, initialState } = options;
  const useStore = create<State>(() => initialState);
  let storage: RecordStorage<State> | undefined;

  restorers.push(async (accountId) => {
    const accountStorage = openAccountStorage<State>({ accountId, name, version });
    const savedState = await accountStorage.read(STATE_KEY);
    if (useSessionStore.getState().user?.id !== accountId) return;
    if (savedState) useStore.setState(savedState);
    storage = accountStorage;
  });

  subscribeToAccountChange(() => {
    storage = undefined;
    useStore.setState(initialState, true);
  });

  useStore.subscribe((state) => {
    if (storage) watchDraftWrite(name, storage.write(STATE_KEY, state));
  });

  return useStore;
}

/** Loads the saved state of every account store. */
export async function restoreAccountStores(accountId: string): Promise<void> {
  await Promise.all(restorers.map((restore) => restore(accountId)));
}
