import { View } from 'react-native';

import { BackButton } from '@/components/containers';
import { Button, StepBar, Text } from '@/components/ui';
import { useSignOut } from '@/hooks/auth/use-sign-out';

interface OnboardingHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

/** Shows the progress through onboarding, with controls to go back a step and to sign out. */
export function OnboardingHeader({ stepIndex, stepCount, onBack }: OnboardingHeaderProps) {
  const confirmSignOut = useSignOut();

  return (
    <View className="gap-1 px-4 pt-5">
      <StepBar step={stepIndex + 1} stepCount={stepCount} />
      <View className="min-h-11 flex-row items-center gap-1">
        {stepIndex > 0 && <BackButton onPress={onBack} />}
        <Text variant="caption" color="foreground-muted" className="flex-1">
          {`Step ${stepIndex + 1} of ${stepCount}`}
        </Text>
        <Button compact label="Sign out" variant="text" onPress={confirmSignOut} />
      </View>
    </View>
  );
}
