import type { ReactElement } from 'react';

/** What every step receives. A step saves its input with the next step's name, then calls `onComplete`. */
export interface OnboardingStepProps {
  header: ReactElement;
  onComplete: () => void;
}
