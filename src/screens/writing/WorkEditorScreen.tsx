import type { StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';

import { FormScreen, ScreenHeader } from '@/components/containers';
import { Button, Notice, Text } from '@/components/ui';
import { ArticleFields } from '@/components/writing/ArticleFields';
import { ClosedDraft } from '@/components/writing/ClosedDraft';
import { CoverField } from '@/components/writing/CoverField';
import { DraftProblem } from '@/components/writing/DraftProblem';
import { EditorNote } from '@/components/writing/EditorNote';
import type { WorkFieldProps } from '@/components/writing/field-props';
import { RecipeFields } from '@/components/writing/RecipeFields';
import { SourcesField } from '@/components/writing/SourcesField';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWorkDraftMutation } from '@/queries/writing/use-own-works';
import { isApiError } from '@/services/api-error';
import { showErrorToast } from '@/services/error-toast';
import { submitWorkDraft } from '@/services/work-draft.service';
import { showToast } from '@/stores/toast.store';
import { editWorkDraft, useWorkDraft, type WorkDraft } from '@/stores/work-draft.store';
import { capitalise } from '@/utils/capitalise';

function describeSaveState({ isDirty, revision }: WorkDraft): string {
  if (isDirty) return 'Saved on this phone';
  return revision ? 'Draft saved' : 'Saves as you type';
}

function EditorHeader({ draft }: { draft: WorkDraft }) {
  const navigation = useAppNavigation();
  const openPreview = () => navigation.navigate('WorkPreview', { draftId: draft.id });
  return (
    <ScreenHeader
      actions={<Button compact variant="soft" icon={Eye} label="Preview" onPress={openPreview} />}
    >
      <Text role="heading" variant="heading" color="accent">
        {capitalise(draft.kind)}
      </Text>
      <Text variant="caption" color="foreground-muted" numberOfLines={1}>
        {describeSaveState(draft)}
      </Text>
    </ScreenHeader>
  );
}

function EditorFooter({ draft }: { draft: WorkDraft }) {
  const navigation = useAppNavigation();
  const submission = useWorkDraftMutation(submitWorkDraft);
  const isUnchanged = !draft.isDirty && (!draft.revision || draft.revision.status === 'published');

  function submitDraft() {
    submission.mutate(draft.id, {
      onSuccess: () => {
        showToast('Sent to the editors. We’ll let you know.', { tone: 'success' });
        navigation.popTo('MyWriting');
      },
      onError: (error) => {
        if (!isApiError(error, 'invalid_input')) showErrorToast(error);
      },
    });
  }

  return (
    <>
      <DraftProblem draft={draft} />
      <Button
        label="Send for review"
        disabled={isUnchanged}
        loading={submission.isPending}
        onPress={submitDraft}
      />
    </>
  );
}

/** The editor of an article or recipe. Every keystroke is stored on the phone, so leaving needs no question. */
export function WorkEditorScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const draft = useWorkDraft(route.params.draftId);
  if (!draft) return <ClosedDraft />;

  const fieldProps: WorkFieldProps = {
    form: draft.form,
    errors: draft.fieldErrors,
    onChange: (changes) => editWorkDraft(draft.id, changes),
  };

  return (
    <FormScreen header={<EditorHeader draft={draft} />} footer={<EditorFooter draft={draft} />}>
      <EditorNote note={draft.revision?.editorNote} />
      {draft.revision?.live && (
        <Notice message="Readers see the published version until the editors approve your changes." />
      )}
      <CoverField {...fieldProps} />
      {draft.kind === 'recipe' ? <RecipeFields {...fieldProps} /> : <ArticleFields {...fieldProps} />}
      <SourcesField {...fieldProps} />
    </FormScreen>
  );
}
