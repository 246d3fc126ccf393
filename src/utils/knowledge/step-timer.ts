/** A started timer. It stores its end time rather than counting, so it runs on while the app is closed. */
export type StepTimer =
  { status: 'running'; endsAt: number } | { status: 'paused'; remainingSeconds: number } | { status: 'done' };

/** Returns the whole seconds that `timer` has left at `now`, in epoch milliseconds. */
export function getRemainingSeconds(timer: StepTimer, now: number): number {
  if (timer.status === 'running') return Math.max(0, Math.ceil((timer.endsAt - now) / 1000));
  return timer.status === 'paused' ? timer.remainingSeconds : 0;
}

/** Formats `totalSeconds` as mm:ss, or as h:mm:ss from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hourCount = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds;
}
