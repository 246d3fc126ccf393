import { getAdapters } from '@/adapters';
import type { DownloadControls } from '@/adapters/file-export';
import type { PasswordChangeRequest } from '@/dtos';
import { expireSession, runWithoutExpiry, signIn, signOut, useSessionStore } from '@/stores/session.store';

import { api } from './api';
import { isApiError, UserFacingError } from './api-error';
import { resolveApiUrl } from './api-url';

const DOWNLOAD_FAILURE_MESSAGE =
  'The download didn’t finish. Check your connection and free space. You can try five times an hour.';

/** Runs a request that revokes the current session, so that only its own 401 counts as an expiry. */
async function runRevokingAction(action: () => Promise<void>): Promise<void> {
  try {
    await runWithoutExpiry(action);
  } catch (error) {
    if (isApiError(error) && error.status === 401) await expireSession();
    throw error;
  }
}

/** Sets the password and continues with the new session. Every other session is revoked. */
export function changePassword(body: PasswordChangeRequest): Promise<void> {
  return runRevokingAction(() => api.put('/me/password', { body }).then(signIn));
}

/** Revokes every session, then clears this phone. */
export function signOutEverywhere(): Promise<void> {
  return runRevokingAction(() => api.delete('/me/sessions').then(signOut));
}

/** Deletes the account, then clears this phone. */
export function deleteAccount(): Promise<void> {
  return runRevokingAction(() => api.delete('/me').then(signOut));
}

/** Downloads the account's archive and opens the share sheet for it. Aborting `signal` resolves too. */
export async function exportAccountData(controls: DownloadControls): Promise<void> {
  // A native download reports no status, so this request detects being offline or an expired session.
  await api.get('/me');
  try {
    await getAdapters().fileExport.exportDownload({
      name: 'sepal-data.zip',
      mimeType: 'application/zip',
      url: resolveApiUrl('/me/export'),
      headers: { Authorization: `Bearer ${useSessionStore.getState().token}` },
      ...controls,
    });
  } catch (error) {
    if (!controls.signal.aborted) throw new UserFacingError(DOWNLOAD_FAILURE_MESSAGE, { cause: error });
  }
}
