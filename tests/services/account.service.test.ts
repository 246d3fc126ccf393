import { getAdapters } from '@/adapters';
import { changePassword, deleteAccount, exportAccountData } from '@/services/account.service';
import { api } from '@/services/api';
import { registerSignOutCleanup, useSessionStore } from '@/stores/session.store';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { signInTestUser } from '@tests/support/session';

async function sendUnauthorizedRequest(): Promise<undefined> {
  mockApi.get('/me', createRefusal(401));
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
}

it('stays signed in when another request gets 401 during a password change', async () => {
  const user = await signInTestUser();
  mockApi.put('/me/password', () => sendUnauthorizedRequest().then(() => ({ token: 'new-token', user })));

  await changePassword({ password: 'a new passphrase' });

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', token: 'new-token' });
});

it('expires the session when the password change itself gets 401', async () => {
  await signInTestUser();
  mockApi.put('/me/password', createRefusal(401));

  await expect(changePassword({ password: 'a new passphrase' })).rejects.toThrow();

  expect(useSessionStore.getState().hasExpired).toBe(true);
});

it('clears the phone when another request gets 401 during the deletion', async () => {
  const user = await signInTestUser();
  const cleanup = jest.fn();
  registerSignOutCleanup(cleanup);
  mockApi.delete('/me', sendUnauthorizedRequest);

  await deleteAccount();

  expect(cleanup).toHaveBeenCalledWith(user.id);
});

it('reports no failure for a cancelled download', async () => {
  mockApi.get('/me', await signInTestUser());
  const controller = new AbortController();
  jest.mocked(getAdapters().fileExport.exportDownload).mockImplementation(async () => {
    controller.abort();
    throw new Error('aborted');
  });

  await expect(
    exportAccountData({ signal: controller.signal, onProgress: jest.fn() }),
  ).resolves.toBeUndefined();
});
