import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

interface StoryProgressOptions {
  durationMs: number;
  /** The progress returns to 0 while this is false. */
  isShown: boolean;
  isRunning: boolean;
  onEnd?: () => void;
}

/** Returns a value that moves from 0 to 1 in `durationMs` of running time, and then calls `onEnd`. */
export function useStoryProgress({
  durationMs,
  isShown,
  isRunning,
  onEnd,
}: StoryProgressOptions): SharedValue<number> {
  const progress = useSharedValue(0);
  const handleEnd = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (!isShown) progress.set(0);
    if (!isShown || !isRunning) return;
    const remainingMs = durationMs * (1 - progress.get());
    // The bar shows elapsed time, so Reduce Motion must not skip it to its end.
    progress.set(
      withTiming(1, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const timer = setTimeout(() => handleEnd(), remainingMs);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [durationMs, isShown, isRunning, progress]);

  return progress;
}
