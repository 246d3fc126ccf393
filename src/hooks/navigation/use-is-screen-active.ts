import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDiscreetModeStore } from '@/stores/discreet-mode.store';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns whether the calling screen is focused while the app is in the foreground and unlocked. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isLocked = useDiscreetModeStore((state) => state.isLocked);
  return isFocused && appState === 'active' && !isLocked;
}
