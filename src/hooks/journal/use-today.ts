import { useCurrentMinute } from '@/hooks/use-current-minute';
import { getCalendarDate } from '@/utils/journal/period';

/** Returns the phone's calendar date, which is read again when the app returns to the foreground. */
export function useToday(): string {
  return getCalendarDate(new Date(useCurrentMinute()));
}
