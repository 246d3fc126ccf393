import MailCheck from 'lucide-react-native/icons/mail-check';
import { View } from 'react-native';
import { z } from 'zod';

import { CODE_FIELD_PROPS } from '@/components/auth/field-props';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { Button, Card, FormTextField, IconBadge, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { confirmEmailVerification, requestEmailVerification } from '@/services/auth.service';
import { updateMe, useMe } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { mailedCodeSchema } from '@/utils/auth/account-schemas';

const schema = z.object({ code: mailedCodeSchema });

/** Verifies the pending or unverified address with the mailed code. */
export function VerifyEmailScreen() {
  const navigation = useAppNavigation();
  const { email, pendingEmail } = useMe();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      updateMe(await confirmEmailVerification(code));
      showToast('Your email is verified.', { tone: 'success' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      header={<ScreenHeader title="Verify your email" />}
      footer={<SubmitButton label="Verify" request={request} />}
    >
      <Text color="foreground-muted">Only a verified address can reset your password.</Text>
      <Card className="mb-1 flex-row items-center gap-2.5">
        <IconBadge icon={MailCheck} />
        <View className="flex-1">
          <Text variant="small" color="foreground-muted">
            We sent a code to
          </Text>
          <Text variant="smallStrong">{pendingEmail ?? email}</Text>
        </View>
      </Card>
      <FormTextField
        control={form.control}
        name="code"
        {...CODE_FIELD_PROPS}
        onSubmitEditing={request.submitForm}
      />
      <ResendCodeButton requestCode={requestEmailVerification} />
      <Button
        label="Use another address"
        variant="text"
        className="-mt-3"
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </FormScreen>
  );
}
