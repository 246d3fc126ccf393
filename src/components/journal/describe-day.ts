import { formatDate } from '@/utils/journal/period';

/** Returns the accessibility label of one day in a chart. */
export function describeDay(date: string, mood: number | undefined): string {
  return `${formatDate(date, 'EEEE d MMMM')}: ${mood === undefined ? 'no entry' : `mood ${mood} of 5`}`;
}
