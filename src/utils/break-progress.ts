import { millisecondsInDay } from 'date-fns/constants';

import type { NotificationSettings } from '@/dtos';

export interface BreakProgress {
  /** From 1 to `dayCount`. A day lasts 24 hours from the start of the break. */
  dayNumber: number;
  dayCount: number;
  endsAt: string;
}

/** Returns the progress of the break at `nowMs`, or null if there is none or it is over. */
export function getBreakProgress(
  { socialPausedAt, socialPausedUntil }: Pick<NotificationSettings, 'socialPausedAt' | 'socialPausedUntil'>,
  nowMs: number,
): BreakProgress | null {
  if (!socialPausedAt || !socialPausedUntil) return null;
  const startMs = Date.parse(socialPausedAt);
  const endMs = Date.parse(socialPausedUntil);
  if (nowMs >= endMs) return null;

  // The server's clock sets the start and the phone's the end, hence the rounding and clamping.
  const dayCount = Math.max(1, Math.round((endMs - startMs) / millisecondsInDay));
  const elapsedDayCount = Math.max(0, Math.floor((nowMs - startMs) / millisecondsInDay));
  return { dayNumber: Math.min(elapsedDayCount + 1, dayCount), dayCount, endsAt: socialPausedUntil };
}
