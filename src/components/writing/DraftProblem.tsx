import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Notice, type ButtonAction } from '@/components/ui';
import { useWorkDraftMutation } from '@/queries/writing/use-own-works';
import { showErrorToast } from '@/services/error-toast';
import { reloadWorkDraft, withdrawWorkDraft } from '@/services/work-draft.service';
import { showActionSheet } from '@/stores/action-sheet.store';
import { updateWorkDraft, type WorkDraft } from '@/stores/work-draft.store';
import { getFormKey } from '@/utils/writing/work-form';

const FIELD_LABELS: Partial<Record<string, string>> = { body: 'text', totalMinutes: 'total minutes' };
const MYTH_FIELD_LABELS: Partial<Record<string, string>> = {
  ...FIELD_LABELS,
  title: 'claim',
  summary: 'reason',
};

function ProblemNotice(props: { message: string; action?: ButtonAction }) {
  return <Notice tone="danger" icon={CircleAlert} {...props} />;
}

function ConflictNotice({ draftId }: { draftId: string }) {
  const withdrawal = useWorkDraftMutation(withdrawWorkDraft);
  const reload = useWorkDraftMutation(reloadWorkDraft);

  function chooseVersion() {
    showActionSheet({
      title: 'Which version should stay?',
      actions: [
        {
          label: 'Keep this version',
          icon: Smartphone,
          onPress: () => withdrawal.mutate(draftId, { onError: showErrorToast }),
        },
        {
          label: 'Load the other version',
          icon: CloudDownload,
          destructive: true,
          onPress: () => reload.mutate(draftId, { onError: showErrorToast }),
        },
      ],
    });
  }

  return (
    <ProblemNotice
      message="This was also changed somewhere else."
      action={{ label: 'Choose', onPress: chooseVersion }}
    />
  );
}

/** Says why a draft cannot be saved or submitted, and offers the way forward; renders nothing if it can. */
export function DraftProblem({ draft }: { draft: WorkDraft }) {
  const { id, form, refusal, fieldErrors } = draft;
  const labels = form.section === 'myth' ? MYTH_FIELD_LABELS : FIELD_LABELS;
  const invalidKeys = [...new Set(Object.keys(fieldErrors).map(getFormKey))];

  if (refusal?.code === 'version_conflict' || refusal?.code === 'in_review')
    return <ConflictNotice draftId={id} />;
  if (refusal?.code === 'not_found') {
    const saveAsNew = () => updateWorkDraft(id, { revision: undefined, refusal: undefined });
    return (
      <ProblemNotice
        message="This was deleted somewhere else."
        action={{ label: 'Save as new', onPress: saveAsNew }}
      />
    );
  }
  if (invalidKeys.length > 0) {
    return (
      <ProblemNotice message={`Please check: ${invalidKeys.map((key) => labels[key] ?? key).join(', ')}.`} />
    );
  }
  return refusal ? <ProblemNotice message={refusal.message} /> : null;
}
