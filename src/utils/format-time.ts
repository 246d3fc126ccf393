import { differenceInDays, differenceInHours, differenceInMinutes, format, isSameYear } from 'date-fns';

/** Formats the age of `timestamp` as "now", "5 min", "2 h" or "3 d", and as a date after a week. */
export function formatRelativeTime(timestamp: string | number, now = new Date()): string {
  const date = new Date(timestamp);
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  if (minuteCount < 1) return 'now';
  if (hourCount < 1) return `${minuteCount} min`;
  if (hourCount < 24) return `${hourCount} h`;
  if (differenceInDays(now, date) < 7) return `${Math.floor(hourCount / 24)} d`;
  return format(date, isSameYear(now, date) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats `durationSeconds` as m:ss. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
