import { useState } from 'react';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { Button, FormTextField, Sheet, Text } from '@/components/ui';
import { MAX_STATEMENT_CHARACTERS } from '@/constants/moderation';
import type { ModerationNotice } from '@/dtos';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppealNotice } from '@/queries/moderation/use-notices';
import { appealSchema } from '@/utils/moderation/moderation-schemas';

/** Opens the appeal form of a notice, for as long as it can be appealed. */
export function AppealButton({ notice }: { notice: ModerationNotice }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const { mutateAsync: appealNotice } = useAppealNotice(notice.id);
  const request = useRequestForm({
    schema: appealSchema,
    defaultValues: { text: '' },
    onSubmit: (input) => appealNotice(input).then(closeSheet),
  });
  useDiscardGuard(notice.canAppeal && request.hasUnsentInput);

  return (
    <>
      {notice.canAppeal && <Button label="Appeal this decision" onPress={() => setIsSheetVisible(true)} />}
      <Sheet visible={isSheetVisible} title="Did we get it wrong?" onClose={closeSheet}>
        <Text color="foreground-muted">You can appeal once, so tell us everything.</Text>
        <FormTextField
          multiline
          control={request.form.control}
          name="text"
          label="Why should we look again?"
          characterLimit={MAX_STATEMENT_CHARACTERS}
        />
        <SubmitButton label="Send appeal" request={request} />
      </Sheet>
    </>
  );
}
