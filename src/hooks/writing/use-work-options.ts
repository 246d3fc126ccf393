import { useQueryClient } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { openContent } from '@/hooks/navigation/open-content';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { useWorkDraftMutation } from '@/queries/writing/use-own-works';
import { showErrorToast } from '@/services/error-toast';
import { deleteWorkDraft, discardWorkDraft, withdrawWorkDraft } from '@/services/work-draft.service';
import { showActionSheet, type SheetAction } from '@/stores/action-sheet.store';
import { showToast } from '@/stores/toast.store';
import { getWorkDraft, type WorkDraft } from '@/stores/work-draft.store';

/** Returns a function that opens the menu of everything an author can do with a draft's work. */
export function useWorkOptions() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const withdrawal = useWorkDraftMutation(withdrawWorkDraft);
  const discard = useWorkDraftMutation(discardWorkDraft);
  const deletion = useWorkDraftMutation(deleteWorkDraft);

  function withdrawWork({ id }: WorkDraft) {
    withdrawal.mutateAsync(id).then(() => showToast('It’s a draft again.'), showErrorToast);
  }

  function discardChanges({ id }: WorkDraft) {
    void runConfirmedAction({
      title: 'Discard your changes?',
      message: 'The published version stays as it is.',
      confirmLabel: 'Discard',
      successMessage: 'Changes discarded.',
      action: () => discard.mutateAsync(id),
    });
  }

  function deleteWork({ id, kind, revision }: WorkDraft) {
    void runConfirmedAction({
      title: `Delete this ${kind}?`,
      message: revision?.live ? 'Readers lose it too. This can’t be undone.' : 'This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Deleted.',
      action: async () => {
        await deletion.mutateAsync(id);
        void queryClient.invalidateQueries({ queryKey: knowledgeKeys.all });
      },
    });
  }

  return (draftId: string) => {
    const draft = getWorkDraft(draftId);
    if (!draft) return;
    const { kind, revision, isDirty } = draft;
    const actions: SheetAction[] = [
      revision?.status === 'review'
        ? { label: 'Withdraw from review', icon: Undo2, onPress: () => withdrawWork(draft) }
        : { label: 'Edit', icon: PenLine, onPress: () => navigation.navigate('WorkEditor', { draftId }) },
      { label: 'Preview', icon: Eye, onPress: () => navigation.navigate('WorkPreview', { draftId }) },
    ];
    if (revision?.live) {
      actions.push({
        label: 'Open published version',
        icon: BookOpen,
        onPress: () => openContent(navigation, { kind, id: revision.id }),
      });
    }
    if (revision?.live && (isDirty || revision.status !== 'published')) {
      actions.push({
        label: 'Discard changes',
        icon: Undo2,
        destructive: true,
        onPress: () => discardChanges(draft),
      });
    }
    actions.push({
      label: `Delete ${kind}`,
      icon: Trash,
      destructive: true,
      onPress: () => deleteWork(draft),
    });
    showActionSheet({ title: `Your ${kind}`, actions });
  };
}
