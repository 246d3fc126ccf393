import { z } from 'zod';

import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from '@/components/auth/field-props';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { FormTextField, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { changeEmail } from '@/services/auth.service';
import { updateMe, useMe } from '@/stores/session.store';
import { currentPasswordSchema, emailSchema } from '@/utils/auth/account-schemas';

/** Starts a change of address. An account that signs in only through a provider needs no password. */
export function ChangeEmailScreen() {
  const navigation = useAppNavigation();
  const { hasPassword } = useMe();
  const { form, ...request } = useRequestForm({
    schema: z.object({ email: emailSchema, password: hasPassword ? currentPasswordSchema : z.string() }),
    defaultValues: { email: '', password: '' },
    onSubmit: async (values) => {
      const me = await changeEmail(values);
      updateMe(me);
      // Entering the current address cancels a pending change, and no code is sent.
      if (me.pendingEmail) navigation.replace('VerifyEmail');
      else navigation.goBack();
    },
  });
  useDiscardGuard(request.hasUnsentInput);

  return (
    <FormScreen
      header={<ScreenHeader title="Change email" />}
      footer={<SubmitButton label="Send code" request={request} />}
    >
      <Text color="foreground-muted">
        We’ll send a code to the new address. Nothing changes until you enter it.
      </Text>
      <FormTextField control={form.control} name="email" {...EMAIL_FIELD_PROPS} label="New email" />
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="password"
          {...CURRENT_PASSWORD_FIELD_PROPS}
          returnKeyType="send"
          onSubmitEditing={request.submitForm}
        />
      )}
    </FormScreen>
  );
}
