import { z } from 'zod';

import { CURRENT_PASSWORD_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { FormTextField, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { changePassword } from '@/services/account.service';
import { useMe } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { currentPasswordSchema, newPasswordSchema } from '@/utils/auth/account-schemas';

/** Changes the password, or sets the first one of an account that signs in through a provider. */
export function ChangePasswordScreen() {
  const navigation = useAppNavigation();
  const { hasPassword } = useMe();
  const { form, ...request } = useRequestForm({
    schema: z.object({
      currentPassword: hasPassword ? currentPasswordSchema : z.string(),
      password: newPasswordSchema,
    }),
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: async (values) => {
      await changePassword(values);
      showToast('Your password is saved.');
      navigation.goBack();
    },
  });
  useDiscardGuard(request.hasUnsentInput);

  return (
    <FormScreen
      header={<ScreenHeader title={hasPassword ? 'Change password' : 'Set a password'} />}
      footer={<SubmitButton label="Save password" request={request} />}
    >
      <Text color="foreground-muted">You stay signed in here. Every other device is signed out.</Text>
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          {...CURRENT_PASSWORD_FIELD_PROPS}
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        label="New password"
        returnKeyType="done"
        onSubmitEditing={request.submitForm}
      />
    </FormScreen>
  );
}
