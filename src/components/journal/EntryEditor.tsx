import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFormState } from 'react-hook-form';

import { FormScreen, ScreenHeader } from '@/components/containers';
import { Button, FormTextField, IconButton, Notice, Tag, Text } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/constants/journal';
import { useEntryEditor } from '@/hooks/journal/use-entry-editor';
import { useJournalState } from '@/queries/journal/use-journal';
import type { Entry } from '@/utils/journal/entry';

import { EntryCard } from './EntryCard';
import { EntryDateField } from './EntryDateField';
import { EntryDetailFields } from './EntryDetailFields';
import { EntryMoodField } from './EntryMoodField';
import { EntryTagsField } from './EntryTagsField';

function ConflictExplanation({ originalId }: { originalId: string }) {
  const original = useJournalState((state) => state.entries.find((entry) => entry.id === originalId));
  const cause = original
    ? 'This entry was edited on two phones.'
    : 'You wrote this in an entry that has since been deleted.';
  return (
    <>
      <Notice tone="accent" icon={Copy} message={`${cause} Keep this version, or delete it.`} />
      {original && (
        <>
          <Text variant="smallStrong">The other version</Text>
          <EntryCard entry={original} />
          <Text variant="smallStrong">This version</Text>
        </>
      )}
    </>
  );
}

/** The form for `entry`, or for a new entry. Only the mood is required. */
export function EntryEditor({ entry }: { entry?: Entry }) {
  const { request, control, hasChanges, isRestored, confirmDeletion } = useEntryEditor(entry);
  const { errors } = useFormState({ control, name: 'mood' });
  // The mood has no input to focus, so its error may be scrolled out of view.
  const footerError = request.formError ?? (errors.mood && 'Pick a mood above to save.');
  const originalId = entry?.conflictOf;

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={entry ? 'Edit entry' : 'New entry'}
          actions={
            entry ? (
              <IconButton icon={Trash2} label="Delete entry" onPress={confirmDeletion} />
            ) : (
              <Tag label="Only you" icon={Lock} />
            )
          }
        />
      }
      footer={
        <>
          {!!footerError && <Notice tone="danger" message={footerError} />}
          <Button
            label={originalId ? 'Keep this version' : 'Save entry'}
            disabled={!!entry && !hasChanges && !originalId}
            loading={request.isSubmitting}
            onPress={request.submitForm}
          />
        </>
      }
    >
      {isRestored && <Notice message="We kept what you were writing." />}
      {!!originalId && <ConflictExplanation originalId={originalId} />}
      <EntryDateField control={control} />
      <EntryMoodField control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What do you want to remember?"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      <EntryTagsField control={control} />
      <EntryDetailFields control={control} />
    </FormScreen>
  );
}
