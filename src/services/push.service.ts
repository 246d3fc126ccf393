import { onlineManager } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { openRecordStorage } from '@/stores/record-storage';
import { useSessionStore } from '@/stores/session.store';

import { api } from './api';

const REGISTRATION_KEY = 'is-registered';
const FORMAT_VERSION = 1;

// The record outlives a sign-out, so that an unregistration that could not run offline runs later.
const deviceStorage = openRecordStorage<boolean>('push/', FORMAT_VERSION);

/** Registers this phone with the push service, binds its token to the session, and returns the token. */
export async function registerPushDevice(signal?: AbortSignal): Promise<string> {
  const token = await getAdapters().push.registerDevice();
  await deviceStorage.write(REGISTRATION_KEY, true);
  await api.put('/me/push-token', { body: { token }, signal });
  return token;
}

/** Unregisters this phone from the push service, if it is registered and online. */
export async function unregisterPushDevice(): Promise<void> {
  if (!onlineManager.isOnline() || !(await deviceStorage.read(REGISTRATION_KEY))) return;
  await getAdapters().push.unregisterDevice();
  await deviceStorage.remove(REGISTRATION_KEY);
}

/**
 * Unregisters the phone whenever it is signed out and online, until the returned function is called.
 * After an offline sign-out the server still holds the token, and only this stops the pushes.
 */
export function unregisterPushAfterSignOut(): () => void {
  function unregisterIfSignedOut() {
    if (useSessionStore.getState().status === 'signedOut') unregisterPushDevice().catch(reportError);
  }

  const subscriptions = [
    useSessionStore.subscribe(unregisterIfSignedOut),
    onlineManager.subscribe(unregisterIfSignedOut),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
