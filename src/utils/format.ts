import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;
const MIN_ABBREVIATED_COUNT = 10_000;

/** Formats a count as "1,204", "12.3K" or "1.2M", rounding down. */
export function formatCount(count: number): string {
  if (count >= 1_000_000) return `${Math.floor(count / 100_000) / 10}M`;
  if (count >= MIN_ABBREVIATED_COUNT) return `${Math.floor(count / 100) / 10}K`;
  return count.toLocaleString('en');
}

/** Formats a count with its noun: "1 post", "3 posts". */
export function pluralise(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Formats the age of `timestamp` as "Just now", "9 min", "3 h" or "2 d", and as a date after a week. */
export function formatRelativeTime(timestamp: string | number | Date, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const hourCount = differenceInHours(now, timestamp);
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);

  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min`;
  if (dayCount < 1) return `${hourCount} h`;
  if (dayCount < DAYS_PER_WEEK) return `${dayCount} d`;
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}
