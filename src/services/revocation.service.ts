import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { signOut, useSessionStore } from '@/stores/session.store';
import { createSerialQueue } from '@/utils/serial-queue';

import { getApiUrl } from './api-url';
import { httpClient } from './http-client';

const PENDING_TOKENS_KEY = 'session.pending-revocations.v1';
// The most that fit into one secret.
const MAX_PENDING_TOKEN_COUNT = 10;

const runSerially = createSerialQueue();

async function readPendingTokens(): Promise<string[]> {
  const stored = await getAdapters().secretStorage.readSecret(PENDING_TOKENS_KEY);
  return stored?.split(' ') ?? [];
}

function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
  return runSerially(async () => {
    const { secretStorage } = getAdapters();
    const tokens = update(await readPendingTokens()).slice(-MAX_PENDING_TOKEN_COUNT);
    if (tokens.length === 0) await secretStorage.deleteSecret(PENDING_TOKENS_KEY);
    else await secretStorage.writeSecret(PENDING_TOKENS_KEY, tokens.join(' '));
  });
}

/** Resolves to whether the session is gone. It bypasses `api`, which would send the current account's token. */
function revokeToken(token: string): Promise<boolean> {
  return httpClient
    .post('/auth/logout', undefined, { baseURL: getApiUrl(), headers: { Authorization: `Bearer ${token}` } })
    .then(
      () => true,
      (error: unknown) => isAxiosError(error) && error.response?.status === 401,
    );
}

async function revokePendingTokens(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  for (const token of await readPendingTokens()) {
    if (await revokeToken(token))
      await updatePendingTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

/** Signs out on this phone at once. The token stays in the keychain only until the server has revoked it. */
export async function signOutAndRevoke(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token) await updatePendingTokens((tokens) => [...tokens, token]).catch(reportError);
  await Promise.all([signOut(), revokePendingTokens().catch(reportError)]);
}

/** Retries pending revocations now, on reconnecting and on returning to the app, until the result is called. */
export function watchPendingRevocations(): () => void {
  const retryRevocations = () => void revokePendingTokens().catch(reportError);
  const subscriptions = [onlineManager.subscribe(retryRevocations), focusManager.subscribe(retryRevocations)];
  retryRevocations();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
