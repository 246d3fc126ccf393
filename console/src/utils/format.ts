import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { capitalise } from '@/utils/capitalise';

/** Formats an ISO date or timestamp as "9 Jan 2027". */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

/** Formats an ISO timestamp as "9 Jan 2027, 14:05". */
export function formatDateTime(timestamp: string): string {
  return format(parseISO(timestamp), 'd MMM yyyy, HH:mm');
}

/** Formats an identifier such as `safety_alert` or `totalMinutes` as "Safety alert" or "Total minutes". */
export function formatIdentifier(identifier: string): string {
  return capitalise(identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase());
}
