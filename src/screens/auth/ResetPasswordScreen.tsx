import type { StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';

import { AuthHeader } from '@/components/auth/AuthHeader';
import { CODE_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { FormIntro } from '@/components/auth/FormIntro';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen } from '@/components/containers';
import { FormTextField } from '@/components/ui';
import { useRequestForm } from '@/hooks/use-request-form';
import { confirmPasswordReset, requestPasswordReset } from '@/services/auth.service';
import { signIn } from '@/stores/session.store';
import { mailedCodeSchema, newPasswordSchema } from '@/utils/auth/account-schemas';

const schema = z.object({ code: mailedCodeSchema, password: newPasswordSchema });

/** Sets a new password with the mailed code, and signs in. */
export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => signIn(await confirmPasswordReset({ email, ...values })),
  });

  return (
    <FormScreen header={<AuthHeader />} footer={<SubmitButton label="Save and sign in" request={request} />}>
      <FormIntro
        title="Check your inbox"
        message={`If ${email} is a member’s verified address, a code is on its way.`}
      />
      <FormTextField control={form.control} name="code" {...CODE_FIELD_PROPS} />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        label="New password"
        returnKeyType="go"
        onSubmitEditing={request.submitForm}
      />
      <ResendCodeButton requestCode={() => requestPasswordReset(email)} />
    </FormScreen>
  );
}
