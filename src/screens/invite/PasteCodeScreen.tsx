import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { z } from 'zod';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { Button, FormTextField, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { showErrorToast } from '@/services/error-toast';
import { parseInviteCode } from '@/utils/people/invite-code';

const schema = z.object({
  code: z
    .string()
    .transform(parseInviteCode)
    .pipe(z.string('That isn’t a Sepal code or invite link. Check that you copied all of it.')),
});

/** Opens the invitation of a pasted code or link, for members who cannot scan. */
export function PasteCodeScreen() {
  const navigation = useAppNavigation();
  const { form, ...request } = useRequestForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => navigation.replace('Invitation', { code, source: 'invite' }),
  });

  function pasteClipboard() {
    getStringAsync().then((text) => form.setValue('code', text, { shouldValidate: true }), showErrorToast);
  }

  return (
    <FormScreen
      header={<ScreenHeader title="Paste a code" />}
      footer={<SubmitButton label="Continue" request={request} />}
    >
      <Text color="foreground-muted">
        Got an invitation from a friend? Paste their link, their code or the whole message.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Code or link"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={request.submitForm}
      />
      <Button
        compact
        label="Paste from clipboard"
        icon={ClipboardPaste}
        variant="soft"
        className="self-start"
        onPress={pasteClipboard}
      />
    </FormScreen>
  );
}
