import type { LoginRequest } from '@/dtos';
import { UserFacingError } from '@/services/api-error';
import { useSessionStore } from '@console/stores/session.store';

import { api, createTokenApi } from './api';
import { queryClient } from './query-client';

/** Starts a session. The session of an account that is no moderator is revoked at once. */
export async function signIn(credentials: LoginRequest): Promise<void> {
  const { token, user } = await createTokenApi().post('/auth/login', { body: credentials });
  const { id, handle = '', displayName, role, avatarUrl } = user;
  if (role !== 'moderator') {
    await createTokenApi(token).post('/auth/logout');
    throw new UserFacingError('The console is for moderators. Your account works in the Sepal app.');
  }
  const session = { token, email: credentials.email, user: { id, handle, displayName, role, avatarUrl } };
  useSessionStore.setState({ session, isExpired: false });
  await queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
}

/** Deletes the session and its data from this tab, and revokes the token. */
export async function signOut(): Promise<void> {
  const revocation = api.post('/auth/logout');
  useSessionStore.setState({ session: null, isExpired: false });
  queryClient.clear();
  // The only copy of the token is gone, so a failed revocation leaves nothing to act on.
  await revocation.catch(() => undefined);
}
