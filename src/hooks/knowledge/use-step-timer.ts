import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { Vibration } from 'react-native';

import { TIMER_DONE_MESSAGE } from '@/services/step-timer.service';
import { setStepTimer, useCookingStore } from '@/stores/cooking.store';
import { showToast } from '@/stores/toast.store';
import { getRemainingSeconds } from '@/utils/knowledge/step-timer';

const TICK_INTERVAL_MS = 250;
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];
/** A timer that ended longer ago, while the app was closed, is removed without an alert. */
const MAX_ALERT_DELAY_MS = 60 * 60 * 1000;

/** Returns the status and remaining seconds of a timer whose full duration is `durationSeconds`. */
export function useStepTimer(timerId: string, durationSeconds: number) {
  const timer = useCookingStore((state) => state.timers[timerId]);
  const status = timer?.status ?? 'idle';

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const interval = status === 'running' ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [status],
  );
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
    timer ? getRemainingSeconds(timer, Date.now()) : durationSeconds,
  );

  return { status, remainingSeconds } as const;
}

function finishDueTimers(): void {
  for (const [timerId, timer] of Object.entries(useCookingStore.getState().timers)) {
    if (timer?.status !== 'running' || timer.endsAt > Date.now()) continue;
    if (Date.now() - timer.endsAt > MAX_ALERT_DELAY_MS) {
      setStepTimer(timerId, undefined);
      continue;
    }
    setStepTimer(timerId, { status: 'done' });
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    showToast(TIMER_DONE_MESSAGE, { tone: 'success' });
  }
}

/** Vibrates and shows a toast when a step timer ends, whichever screen is open. */
export function useStepTimerAlerts(): void {
  const hasRunningTimer = useCookingStore(({ timers }) =>
    Object.values(timers).some((timer) => timer?.status === 'running'),
  );

  useEffect(() => {
    if (!hasRunningTimer) return;
    // A single timeout would fire late, because timeouts are suspended while the app is in the background.
    const interval = setInterval(finishDueTimers, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasRunningTimer]);
}
