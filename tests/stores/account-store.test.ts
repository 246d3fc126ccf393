import type { Me } from '@/dtos';
import { createAccountStore, restoreAccountStores } from '@/stores/account-store';
import { expireSession } from '@/stores/session.store';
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
