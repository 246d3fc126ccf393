import { isExists } from 'date-fns/isExists';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { ACCOUNT_LIMITS } from '@/constants/account';

/** A date as typed into separate fields. */
export interface DateParts {
  day: string;
  month: string;
  year: string;
}

/** The initial value of a birth date field. A prefilled date would pass the age check untouched. */
export const EMPTY_DATE_PARTS: DateParts = { day: '', month: '', year: '' };

/** Tells whether no further digit could extend `digits` to a two-digit number up to `maxValue`. */
export function isDatePartComplete(digits: string, maxValue: number): boolean {
  return digits.length >= 2 || Number(digits) * 10 > maxValue;
}

function formatIsoDate({ day, month, year }: DateParts): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function findBirthDateError(parts: DateParts): string | undefined {
  const { day, month, year } = parts;
  if (!day || !month || !year) return 'Enter the day, month and year you were born.';
  if (year.length < 4) return 'Enter the year with four digits.';
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return 'That date doesn’t exist.';
  if (Number(year) < ACCOUNT_LIMITS.minBirthYear) return 'Check the year.';
  if (isFuture(parseISO(formatIsoDate(parts)))) return 'That date is in the future.';
  return undefined;
}

/** Parses typed date parts to `YYYY-MM-DD`. The server alone checks the age. */
export const birthDateSchema = z
  .object({ day: z.string(), month: z.string(), year: z.string() })
  .superRefine((parts, context) => {
    const message = findBirthDateError(parts);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .transform(formatIsoDate);
