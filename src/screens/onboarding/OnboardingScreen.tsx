import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { BuddiesStep } from '@/components/onboarding/BuddiesStep';
import { InterestsStep } from '@/components/onboarding/InterestsStep';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { ProfileStep } from '@/components/onboarding/ProfileStep';
import { TourStep } from '@/components/onboarding/TourStep';
import { useBackHandler } from '@/hooks/navigation/use-back-handler';
import { useMe } from '@/stores/session.store';

const STEPS = [
  { name: 'profile', Step: ProfileStep },
  { name: 'interests', Step: InterestsStep },
  { name: 'buddies', Step: BuddiesStep },
  { name: 'tour', Step: TourStep },
] as const;

/** Runs the onboarding steps, starting at the one that the server has saved. */
export function OnboardingScreen() {
  const { onboardingStep } = useMe();
  const [stepIndex, setStepIndex] = useState(STEPS.findIndex(({ name }) => name === onboardingStep));
  const { Step } = STEPS[stepIndex] ?? STEPS[0];

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(useIsFocused() && stepIndex > 0, showPreviousStep);

  return (
    <Step
      header={<OnboardingHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />}
      onComplete={() => setStepIndex(stepIndex + 1)}
    />
  );
}
