import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { FormIntro } from '@/components/auth/FormIntro';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen } from '@/components/containers';
import { AvatarPicker } from '@/components/profile/AvatarPicker';
import { HandleField } from '@/components/profile/HandleField';
import { Button, FormTextField } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { updateProfile } from '@/services/profile.service';
import { useMe } from '@/stores/session.store';
import { displayNameSchema, handleSchema } from '@/utils/auth/account-schemas';

import type { OnboardingStepProps } from './step-props';

const schema = z.object({ displayName: displayNameSchema, handle: handleSchema });

/** Asks for a display name, a handle and an optional avatar. */
export function ProfileStep({ header, onComplete }: OnboardingStepProps) {
  const navigation = useAppNavigation();
  const { displayName, handle = '' } = useMe();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { displayName, handle },
    onSubmit: (values) => updateProfile({ ...values, onboardingStep: 'interests' }).then(onComplete),
  });

  return (
    <FormScreen header={header} footer={<SubmitButton label="Continue" request={request} />}>
      <FormIntro
        title="Make it yours"
        message="This is what other members see. It doesn’t have to be your real name or face."
      />
      <AvatarPicker />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        placeholder="A nickname is fine"
        autoComplete="nickname"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormProvider {...form}>
        <HandleField />
      </FormProvider>
      <Button
        compact
        variant="text"
        label="Not for you? Delete this account"
        className="mt-auto"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </FormScreen>
  );
}
