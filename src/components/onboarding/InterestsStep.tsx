import { useState } from 'react';

import { FormIntro } from '@/components/auth/FormIntro';
import { ScrollScreen } from '@/components/containers';
import { InterestGrid } from '@/components/profile/InterestGrid';
import { Button } from '@/components/ui';
import { ACCOUNT_LIMITS } from '@/constants/account';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';
import { useMe } from '@/stores/session.store';

import type { OnboardingStepProps } from './step-props';

/** Asks for at least three interests. */
export function InterestsStep({ header, onComplete }: OnboardingStepProps) {
  const [interests, setInterests] = useState(useMe().interests);
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const missingCount = ACCOUNT_LIMITS.minInterestCount - interests.length;

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={missingCount > 0 ? `Pick ${missingCount} more` : `Continue with ${interests.length}`}
          disabled={missingCount > 0}
          loading={isPending}
          onPress={() => updateProfile({ interests, onboardingStep: 'buddies' }, { onSuccess: onComplete })}
        />
      }
    >
      <FormIntro
        title="What are you into?"
        message="Pick at least three. They shape your feed and who we suggest."
      />
      <InterestGrid selectedIds={interests} onChange={setInterests} />
    </ScrollScreen>
  );
}
