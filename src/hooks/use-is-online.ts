import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = (onChange: () => void) => onlineManager.subscribe(onChange);

/** Returns whether the phone has a network connection. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
