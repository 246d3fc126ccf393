import type { StaticScreenProps } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { z } from 'zod';

import { AuthHeader } from '@/components/auth/AuthHeader';
import { EMAIL_FIELD_PROPS } from '@/components/auth/field-props';
import { FormIntro } from '@/components/auth/FormIntro';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen } from '@/components/containers';
import { FormTextField, Notice } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { requestPasswordReset } from '@/services/auth.service';
import { emailSchema } from '@/utils/auth/account-schemas';

const schema = z.object({ email: emailSchema });

/** Requests a password reset code. */
export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const navigation = useAppNavigation();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <FormScreen header={<AuthHeader />} footer={<SubmitButton label="Send code" request={request} />}>
      <FormIntro title="Reset your password" message="We’ll email you a code to choose a new one." />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={request.submitForm}
      />
      <Notice
        tone="plain"
        icon={ShieldCheck}
        message="To protect your account, codes go only to an address that you’ve verified."
      />
    </FormScreen>
  );
}
