import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getCalendarDate } from '@/utils/journal/period';

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);

/** Returns the phone's calendar date, which is read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToFocus, () => getCalendarDate());
}
