import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { setStepTimer, useCookingStore } from '@/stores/cooking.store';
import { showToast } from '@/stores/toast.store';
import type { StepTimer } from '@/utils/knowledge/step-timer';

/** It names no recipe, because it can appear on the lock screen. */
export const TIMER_DONE_MESSAGE = 'Your kitchen timer is done.';

async function scheduleAlarm(timerId: string, timer: StepTimer & { status: 'running' }): Promise<void> {
  const { alarms } = getAdapters();
  if (!(await alarms.requestPermission())) {
    return showToast('Notifications are off, so keep Sepal open for this timer.');
  }
  // The timer may have been paused or reset during the permission request.
  if (useCookingStore.getState().timers[timerId] !== timer) return;
  await alarms.scheduleAlarm(timerId, timer.endsAt, TIMER_DONE_MESSAGE);
}

/** Starts or resumes a timer with `durationSeconds` left, with an alarm for when the app is not open. */
export function startStepTimer(timerId: string, durationSeconds: number): void {
  const timer = { status: 'running', endsAt: Date.now() + durationSeconds * 1000 } as const;
  setStepTimer(timerId, timer);
  scheduleAlarm(timerId, timer).catch(reportError);
}

/** Holds a timer at `remainingSeconds`. */
export function pauseStepTimer(timerId: string, remainingSeconds: number): void {
  setStepTimer(timerId, { status: 'paused', remainingSeconds });
  getAdapters().alarms.cancelAlarm(timerId).catch(reportError);
}

/** Returns a timer to its step's full duration. */
export function resetStepTimer(timerId: string): void {
  setStepTimer(timerId, undefined);
  getAdapters().alarms.cancelAlarm(timerId).catch(reportError);
}
