import { useState } from 'react';
import { View } from 'react-native';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { Button, FormTextField, ListRow, Notice, Sheet } from '@/components/ui';
import { CASE_OUTCOME_LABELS, MAX_STATEMENT_CHARACTERS } from '@/constants/moderation';
import type { CaseAction, CaseDetail } from '@/dtos';
import { useRequestForm } from '@/hooks/use-request-form';
import { useDecideCase } from '@/queries/moderation/use-cases';
import { showToast } from '@/stores/toast.store';
import { decisionSchema } from '@/utils/moderation/moderation-schemas';

import { actionLabels } from './case-actions';

interface DecisionSheetProps {
  detail: CaseDetail;
  visible: boolean;
  onClose: () => void;
}

/** Asks for one of a case's available actions, then for its reason. */
export function DecisionSheet({ detail, visible, onClose }: DecisionSheetProps) {
  const { mutateAsync: decideCase } = useDecideCase(detail.case.id);
  const [chosenAction, setChosenAction] = useState<CaseAction>();
  const action = detail.availableActions.find((available) => available === chosenAction);
  const request = useRequestForm({
    schema: decisionSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }): Promise<void> {
      if (!action) return;
      await decideCase({ action, reason });
      onClose();
      setChosenAction(undefined);
      request.form.reset();
      showToast(CASE_OUTCOME_LABELS[action], { tone: 'success' });
    },
  });

  return (
    <Sheet visible={visible} title="Your decision" onClose={onClose}>
      {action ? (
        <>
          <ListRow
            {...actionLabels[action]}
            trailing={
              <Button compact variant="text" label="Change" onPress={() => setChosenAction(undefined)} />
            }
          />
          <FormTextField
            multiline
            control={request.form.control}
            name="reason"
            label="Reason"
            hint={
              action === 'dismiss' ? 'Only staff read this.' : 'The member reads this. Never name a reporter.'
            }
            characterLimit={MAX_STATEMENT_CHARACTERS}
          />
          <SubmitButton
            label={actionLabels[action].title}
            variant={actionLabels[action].destructive ? 'danger' : 'primary'}
            request={request}
          />
        </>
      ) : (
        <View>
          {request.formError !== undefined && <Notice tone="danger" message={request.formError} />}
          {detail.availableActions.map((option) => (
            <ListRow key={option} {...actionLabels[option]} onPress={() => setChosenAction(option)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
