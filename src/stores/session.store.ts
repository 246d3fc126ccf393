import { create } from 'zustand';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import type { Me, Session } from '@/dtos';

import { ACCOUNT_KEY_PREFIX, openRecordStorage, removeRecords, SESSION_KEY_PREFIX } from './record-storage';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  user: Me | null;
  /** Whether the server, not the member, ended the last session. */
  hasExpired: boolean;
}

type SignOutCleanup = (accountId: string) => void | Promise<void>;

const TOKEN_KEY = 'session.token';
const ME_KEY = 'me';
const ME_FORMAT_VERSION = 1;

const meStorage = openRecordStorage<Me>(SESSION_KEY_PREFIX, ME_FORMAT_VERSION);
const signOutCleanups = new Set<SignOutCleanup>();
let pendingCleanup: Promise<unknown> = Promise.resolve();
let expirySuppressionCount = 0;

/** Who is signed in. Change it only through the functions of this module. */
export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  token: null,
  user: null,
  hasExpired: false,
}));

function selectMe({ user }: SessionState): Me {
  if (!user) throw new Error('the signed-in member was requested while no account is signed in');
  return user;
}

/** Returns the signed-in member. Only signed-in screens may call it. */
export function useMe(): Me {
  return useSessionStore(selectMe);
}

/** Returns the signed-in member outside React, and throws if there is none. */
export function getMe(): Me {
  return selectMe(useSessionStore.getState());
}

async function readStoredSession(): Promise<Session | null> {
  const { secretStorage } = getAdapters();
  const [token, user] = await Promise.all([secretStorage.readSecret(TOKEN_KEY), meStorage.read(ME_KEY)]);
  // The stored profile is the first-run marker: a reinstall erases it, whereas the iOS keychain keeps the token.
  if (token && !user) await secretStorage.deleteSecret(TOKEN_KEY);
  return token && user ? { token, user } : null;
}

/** Loads the stored session at launch, without the network. */
export async function restoreSession(): Promise<void> {
  const session = await readStoredSession().catch(reportError);
  useSessionStore.setState(session ? { status: 'signedIn', ...session } : { status: 'signedOut' });
}

/** Stores a session that the server has issued, and makes it the current one. */
export async function signIn({ token, user }: Session): Promise<void> {
  await pendingCleanup;
  await getAdapters().secretStorage.writeSecret(TOKEN_KEY, token);
  await meStorage.write(ME_KEY, user);
  useSessionStore.setState({ status: 'signedIn', token, user, hasExpired: false });
}

/** Replaces the signed-in member's profile. Another account's profile is ignored. */
export function updateMe(user: Me): void {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  meStorage.write(ME_KEY, user).catch(reportError);
}

/** Calls `listener` at every sign-in and sign-out, so that no state in memory reaches the next account. */
export function subscribeToAccountChange(listener: () => void): void {
  useSessionStore.subscribe((session, previousSession) => {
    if (session.user?.id !== previousSession.user?.id) listener();
  });
}

/** Registers a function that deletes a feature's files or secrets at every explicit sign-out. */
export function registerSignOutCleanup(cleanup: SignOutCleanup): void {
  signOutCleanups.add(cleanup);
}

async function endSession(options: { hasExpired: boolean; extraCleanups: SignOutCleanup[] }): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  useSessionStore.setState({ status: 'signedOut', token: null, user: null, hasExpired: options.hasExpired });

  const { secretStorage, system } = getAdapters();
  const cleanups: SignOutCleanup[] = [
    () => secretStorage.deleteSecret(TOKEN_KEY),
    () => removeRecords(SESSION_KEY_PREFIX),
    () => system.clearImageCaches(),
    ...options.extraCleanups,
  ];
  // One failed clean-up must not keep the others from running.
  pendingCleanup = Promise.all(
    cleanups.map((cleanup) => Promise.resolve(user.id).then(cleanup).catch(reportError)),
  );
  await pendingCleanup;
}

/** Signs out on this phone and deletes all account data from it, unsent items included. */
export function signOut(): Promise<void> {
  return endSession({
    hasExpired: false,
    extraCleanups: [() => removeRecords(ACCOUNT_KEY_PREFIX), ...signOutCleanups],
  });
}

/** Ends a session that the server has refused. Caches are deleted; unsent items wait for the same account. */
export async function expireSession(): Promise<void> {
  if (expirySuppressionCount === 0) await endSession({ hasExpired: true, extraCleanups: [] });
}

/** Disables `expireSession` while `action` revokes the session itself, as other requests may get their 401 first. */
export async function runWithoutExpiry(action: () => Promise<void>): Promise<void> {
  expirySuppressionCount += 1;
  try {
    await action();
  } finally {
    expirySuppressionCount -= 1;
  }
}
