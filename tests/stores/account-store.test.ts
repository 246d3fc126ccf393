import { setImmediate as flushPromises } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Me } from '@/dtos';
import { createAccountStore, restoreAccountStores } from '@/stores/account-store';
import { STORAGE_FAILURE_MESSAGE } from '@/stores/record-storage';
import { expireSession } from '@/stores/session.store';
import { hideToast, useToastStore } from '@/stores/toast.store';
import { buildMe } from '@tests/support/fixtures';
import { signInTestUser } from '@tests/support/session';

const useDraftStore = createAccountStore({ name: 'draft', version: 1, initialState: { text: '' } });

async function openAccount(user: Me) {
  await signInTestUser(user);
  await restoreAccountStores(user.id);
}

it('restores its state when the same account signs in again', async () => {
  const user = buildMe();
  await openAccount(user);
  useDraftStore.setState({ text: 'Unfinished' });

  await expireSession();
  await openAccount(user);

  expect(useDraftStore.getState().text).toBe('Unfinished');
});

it("gives another account none of the first one's state", async () => {
  await openAccount(buildMe());
  useDraftStore.setState({ text: 'Unfinished' });

  await expireSession();
  await openAccount(buildMe());

  expect(useDraftStore.getState().text).toBe('');
});

describe('with full storage', () => {
  async function failToSave(text: string) {
    const error = new Error('database or disk is full');
    // A write is repeated once, after the caches are evicted.
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    useDraftStore.setState({ text });
    await flushPromises();
  }

  it('tells the member that the draft was not saved', async () => {
    await openAccount(buildMe());

    await failToSave('U');

    expect(useToastStore.getState().toast?.message).toBe(STORAGE_FAILURE_MESSAGE);
  });

  it('does not repeat the message at the next keystroke', async () => {
    await openAccount(buildMe());
    await failToSave('U');
    hideToast();

    await failToSave('Un');

    expect(useToastStore.getState().toast).toBeNull();
  });
});
