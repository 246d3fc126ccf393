import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { signOutAndRevoke, watchPendingRevocations } from '@/services/revocation.service';
import { buildMe } from '@tests/support/fixtures';
import { createRefusal, mockApi, mockTransport } from '@tests/support/mock-api';
import { signInTestUser } from '@tests/support/session';

const listSentAuthorizations = () => mockTransport.mock.calls.map(([config]) => config.headers.Authorization);

async function signInAndOut(id: string) {
  await signInTestUser(buildMe({ id }));
  await signOutAndRevoke();
}

it('revokes the session of an offline sign-out on reconnecting', async () => {
  mockApi.post('/auth/logout', undefined);
  onlineManager.setOnline(false);
  await signInAndOut('first');
  const stopWatching = watchPendingRevocations();

  onlineManager.setOnline(true);

  await waitFor(() => expect(listSentAuthorizations()).toEqual(['Bearer token-first']));
  stopWatching();
});

it.each([
  ['retries', 503, ['Bearer token-first', 'Bearer token-second']],
  ['drops', 401, ['Bearer token-second']],
])('%s a revocation that got %i', async (_, status, expected) => {
  mockApi.post('/auth/logout', createRefusal(status));
  await signInAndOut('first');
  mockTransport.mockClear();

  await signInAndOut('second');

  expect(listSentAuthorizations()).toEqual(expected);
});
