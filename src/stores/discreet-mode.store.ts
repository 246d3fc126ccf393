import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { getAdapters } from '@/adapters';
import type { AuthenticationResult } from '@/adapters/device-lock';
import { reportError } from '@/adapters/report-error';

import { registerSignOutCleanup } from './session.store';

interface DiscreetModeState {
  isEnabled: boolean;
  isLocked: boolean;
  isForeground: boolean;
  isAuthenticating: boolean;
  /** Whether the lock screen should open the system's prompt without a tap. */
  isPromptDue: boolean;
  revealedPostIds: string[];
}

// The key's presence is the setting, so that a corrupt value cannot turn the lock off.
const STORAGE_KEY = 'discreet-mode';
const STORED_VALUE = JSON.stringify({ version: 1 });

/** Discreet mode on this phone. Change it only through the functions of this module. */
export const useDiscreetModeStore = create<DiscreetModeState>(() => ({
  isEnabled: false,
  isLocked: false,
  isForeground: true,
  isAuthenticating: false,
  isPromptDue: false,
  revealedPostIds: [],
}));

/** Loads the setting at launch, and locks the app if it is on or cannot be read. */
export async function restoreDiscreetMode(): Promise<void> {
  const isEnabled = (await AsyncStorage.getItem(STORAGE_KEY).catch(() => STORED_VALUE)) !== null;
  useDiscreetModeStore.setState({ isEnabled, isLocked: isEnabled, isPromptDue: isEnabled });
}

/** Saves and applies the setting. The caller authenticates the owner first. */
export async function saveDiscreetMode(isEnabled: boolean): Promise<void> {
  await (isEnabled ? AsyncStorage.setItem(STORAGE_KEY, STORED_VALUE) : AsyncStorage.removeItem(STORAGE_KEY));
  useDiscreetModeStore.setState({ isEnabled, isLocked: false, revealedPostIds: [] });
}

/** Opens the system's prompt, and unlocks the app only if it succeeds. */
export async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
  if (useDiscreetModeStore.getState().isAuthenticating) return 'failed';
  useDiscreetModeStore.setState({ isAuthenticating: true, isPromptDue: false });
  try {
    const result = await getAdapters().deviceLock.authenticateOwner(promptMessage);
    if (result === 'authenticated') useDiscreetModeStore.setState({ isLocked: false });
    return result;
  } catch (error) {
    reportError(error);
    return 'failed';
  } finally {
    useDiscreetModeStore.setState({ isAuthenticating: false });
  }
}

/** Locks the app when it enters the background. `inactive` does not lock, because Face ID itself causes it. */
export function applyAppState(appState: AppStateStatus): void {
  const { isEnabled, isAuthenticating } = useDiscreetModeStore.getState();
  useDiscreetModeStore.setState({ isForeground: appState === 'active' });
  if (!isEnabled || appState !== 'background') return;
  // Android's passcode screen puts the app in the background, and cancelling it must not reopen it.
  useDiscreetModeStore.setState({ isLocked: true, isPromptDue: !isAuthenticating, revealedPostIds: [] });
}

/** Uncovers a post's media until the app is next locked. */
export function revealPostMedia(postId: string): void {
  useDiscreetModeStore.setState((state) => ({ revealedPostIds: [...state.revealedPostIds, postId] }));
}

/** Returns whether the pictures of some content must stay covered. Only a post's can be revealed. */
export function useIsMediaCovered(contentId: string | undefined): boolean {
  return useDiscreetModeStore(
    (state) => state.isEnabled && !state.revealedPostIds.some((postId) => postId === contentId),
  );
}

registerSignOutCleanup(() => saveDiscreetMode(false));
