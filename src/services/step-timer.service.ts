import { setStepTimer } from '@/stores/cooking.store';

/** Starts or resumes a timer with `durationSeconds` left. */
export function startStepTimer(timerId: string, durationSeconds: number): void {
  const endsAt = Date.now() + durationSeconds * 1000;
  setStepTimer(timerId, { status: 'running', endsAt });
}

/** Holds a timer at `remainingSeconds`. */
export function pauseStepTimer(timerId: string, remainingSeconds: number): void {
  setStepTimer(timerId, { status: 'paused', remainingSeconds });
}

/** Returns a timer to its step's full duration. */
export function resetStepTimer(timerId: string): void {
  setStepTimer(timerId, undefined);
}
