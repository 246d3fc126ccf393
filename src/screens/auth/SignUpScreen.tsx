import { FormProvider } from 'react-hook-form';

import { AuthHeader } from '@/components/auth/AuthHeader';
import { EligibilityFields } from '@/components/auth/EligibilityFields';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { FormIntro } from '@/components/auth/FormIntro';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen } from '@/components/containers';
import { FormTextField } from '@/components/ui';
import { useCompleteSignUp } from '@/hooks/auth/use-complete-sign-up';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { signUp } from '@/services/auth.service';
import { eligibilitySchema, emailSchema, newPasswordSchema } from '@/utils/auth/account-schemas';
import { EMPTY_DATE_PARTS } from '@/utils/auth/birth-date';

const schema = eligibilitySchema.extend({ email: emailSchema, password: newPasswordSchema });

/** Creates an account from an email address, a password and a birth date. */
export function SignUpScreen() {
  const completeSignUp = useCompleteSignUp();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { email: '', password: '', birthDate: EMPTY_DATE_PARTS, acceptsRules: false },
    onSubmit: ({ email, password, birthDate }) => completeSignUp(signUp({ email, password, birthDate })),
  });
  useDiscardGuard(request.hasUnsentInput);

  return (
    <FormScreen header={<AuthHeader />} footer={<SubmitButton label="Create account" request={request} />}>
      <FormIntro title="Join Sepal" message="Your email address stays private." />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField control={form.control} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
      <FormProvider {...form}>
        <EligibilityFields />
      </FormProvider>
    </FormScreen>
  );
}
