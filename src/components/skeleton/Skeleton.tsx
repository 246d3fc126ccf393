import { useEffect, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { mergeClasses } from '@/theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;
const REPEAT_FOREVER = -1;

/** One placeholder shape, sized by `className`. */
export function Skeleton({ className, ...props }: ViewProps) {
  return <View className={mergeClasses('rounded-lg bg-border/60', className)} {...props} />;
}

/** Pulses its placeholder shapes together and exposes them as one "Loading" element. */
export function SkeletonGroup({ className, children }: { className?: string; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
