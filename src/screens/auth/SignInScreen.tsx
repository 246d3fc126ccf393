import { z } from 'zod';

import { AuthHeader } from '@/components/auth/AuthHeader';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from '@/components/auth/field-props';
import { FormIntro } from '@/components/auth/FormIntro';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen } from '@/components/containers';
import { Button, FormTextField } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { logIn } from '@/services/auth.service';
import { signIn } from '@/stores/session.store';
import { currentPasswordSchema, emailSchema } from '@/utils/auth/account-schemas';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

/** Signs in with an email address and a password. */
export function SignInScreen() {
  const navigation = useAppNavigation();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (credentials) => signIn(await logIn(credentials)),
  });

  return (
    <FormScreen header={<AuthHeader />} footer={<SubmitButton label="Sign in" request={request} />}>
      <FormIntro title="Welcome back" message="Sign in with your email address and password." />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={request.submitForm}
      />
      <Button
        label="Forgot your password?"
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
