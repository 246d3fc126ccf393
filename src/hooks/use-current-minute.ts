import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);
const getMinuteStartMs = () => Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;

/** Returns the start of the current minute in ms. It is read at each render and on returning to the app. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToFocus, getMinuteStartMs);
}
