import type { StaticScreenProps } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import { AuthHeader } from '@/components/auth/AuthHeader';
import { EligibilityFields } from '@/components/auth/EligibilityFields';
import { FormIntro } from '@/components/auth/FormIntro';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen } from '@/components/containers';
import { useCompleteSignUp } from '@/hooks/auth/use-complete-sign-up';
import { useRequestForm } from '@/hooks/use-request-form';
import { logInWithProvider, type ProviderLogin } from '@/services/auth.service';
import { eligibilitySchema } from '@/utils/auth/account-schemas';
import { EMPTY_DATE_PARTS } from '@/utils/auth/birth-date';

/** Asks a new Google or Apple identity for a birth date and acceptance of the rules. */
export function ProviderSignUpScreen({ route }: StaticScreenProps<{ login: ProviderLogin }>) {
  const completeSignUp = useCompleteSignUp();
  const { form, ...request } = useRequestForm({
    schema: eligibilitySchema,
    defaultValues: { birthDate: EMPTY_DATE_PARTS, acceptsRules: false },
    onSubmit: ({ birthDate }) => completeSignUp(logInWithProvider({ ...route.params.login, birthDate })),
  });

  return (
    <FormScreen header={<AuthHeader />} footer={<SubmitButton label="Create account" request={request} />}>
      <FormIntro
        title="One more thing"
        message="Sepal is for adults, so we need your date of birth before we create your account."
      />
      <FormProvider {...form}>
        <EligibilityFields />
      </FormProvider>
    </FormScreen>
  );
}
