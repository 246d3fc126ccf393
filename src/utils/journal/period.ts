import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

// A date is a `yyyy-MM-dd` string, so that it names the same day in every time zone.

export type PeriodKind = 'week' | 'month';

/** A week from Monday to Sunday, or a calendar month. Both dates are inclusive. */
export interface Period {
  kind: PeriodKind;
  firstDate: string;
  lastDate: string;
}

/** Returns the calendar date of `instant` in the phone's time zone. */
export function getCalendarDate(instant = new Date()): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the date `dayCount` days after `date`. */
export function shiftDate(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the week or month that holds `date`. */
export function getPeriod(kind: PeriodKind, date: string): Period {
  const day = parseISO(date);
  const [start, end] =
    kind === 'week' ? [startOfISOWeek(day), endOfISOWeek(day)] : [startOfMonth(day), endOfMonth(day)];
  return { kind, firstDate: getCalendarDate(start), lastDate: getCalendarDate(end) };
}

/** Returns every date of `period`, in order. */
export function listDates({ firstDate, lastDate }: Period): string[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map((day) =>
    getCalendarDate(day),
  );
}

/** Returns the weeks that overlap `period`, in order. */
export function listWeeks(period: Period): Period[] {
  const mondays = new Set(listDates(period).map((date) => getPeriod('week', date).firstDate));
  return [...mondays].map((monday) => getPeriod('week', monday));
}

/** Tests whether `period` holds `date`. */
export function isInPeriod(date: string, { firstDate, lastDate }: Period): boolean {
  return date >= firstDate && date <= lastDate;
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

function getYearPattern(date: string, today: string): string {
  return isSameYear(parseISO(date), parseISO(today)) ? '' : ' yyyy';
}

/** Formats `date` as "Today", "Yesterday" or "Monday 4 Jan", with the year if it is not the current one. */
export function formatEntryDate(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatDate(date, `EEEE d MMM${getYearPattern(date, today)}`);
}

/** Formats `period` as "4 – 10 January", "28 Dec – 3 Jan" or "January 2027". */
export function formatPeriod({ kind, firstDate, lastDate }: Period, today: string): string {
  if (kind === 'month') return formatDate(firstDate, 'MMMM yyyy');
  const [firstPattern, lastPattern] = isSameMonth(parseISO(firstDate), parseISO(lastDate))
    ? ['d', 'd MMMM']
    : ['d MMM', 'd MMM'];
  return `${formatDate(firstDate, firstPattern)} – ${formatDate(lastDate, lastPattern + getYearPattern(lastDate, today))}`;
}
