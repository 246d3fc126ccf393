import { View } from 'react-native';

import { mergeClasses } from '@/theme';

interface StepBarProps {
  /** The current step, starting at 1. */
  step: number;
  stepCount: number;
  className?: string;
}

/** One segment per step, filled up to the current one. */
export function StepBar({ step, stepCount, className }: StepBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      className={mergeClasses('flex-row gap-1.5', className)}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={mergeClasses('h-1.5 flex-1 rounded-full', index < step ? 'bg-primary' : 'bg-border')}
        />
      ))}
    </View>
  );
}
