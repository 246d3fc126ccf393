import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemeColors } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  className?: string;
}

/** A thin determinate progress bar. */
export function ProgressBar({ progress, label, className }: ProgressBarProps) {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      className={className}
    >
      <Bar
        progress={progress}
        animated={!isMotionReduced}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors.primary}
        unfilledColor={colors['surface-muted']}
      />
    </View>
  );
}
