import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { reportError } from '@/adapters/report-error';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAccountJournal } from '@/queries/journal/use-journal';
import type { JournalState } from '@/stores/journal/local-journal';
import { watchDraftWrite } from '@/stores/storage-failure.store';
import { showToast } from '@/stores/toast.store';
import { getEditBase, type Entry } from '@/utils/journal/entry';
import {
  buildFormValues,
  entryFormSchema,
  type EntryDraft,
  type EntryFormOutput,
  type EntryFormValues,
} from '@/utils/journal/form';
import { getCalendarDate } from '@/utils/journal/period';

import { useEntryWrites } from './use-journal-actions';

const NEW_ENTRY_DRAFT_KEY = 'new';

export type EntryFormControl = Control<EntryFormValues, unknown, EntryFormOutput>;

/** Returns the draft that a termination or an expired session left, or else starts one from `entry`. */
function openDraft({ drafts, records }: JournalState, draftKey: string, entry?: Entry) {
  const draft: EntryDraft = drafts[draftKey] ?? {
    entryId: entry?.id ?? randomUUID(),
    createdAt: entry?.createdAt ?? new Date().toISOString(),
    base: getEditBase(entry && records.get(entry.id)),
    values: buildFormValues(entry ?? { date: getCalendarDate() }),
  };
  return { draft, isRestored: drafts[draftKey] !== undefined };
}

/** Stores the unsaved `values` of an editor once they have settled. Undefined deletes the draft at once. */
function useStoredDraft(draftKey: string, draft: EntryDraft, values: EntryFormValues | undefined): void {
  const { journal } = useAccountJournal();
  const debouncedValues = useDebouncedValue(values);
  const storedValues = values && debouncedValues;

  useEffect(() => {
    watchDraftWrite(
      'journal',
      journal.saveDraft(draftKey, storedValues && { ...draft, values: storedValues }),
    );
  }, [journal, draftKey, draft, storedValues]);
}

/** Runs the editor of `entry`, or of a new entry. */
export function useEntryEditor(entry?: Entry) {
  const navigation = useAppNavigation();
  const { journal } = useAccountJournal();
  const { saveEntry, deleteEntry } = useEntryWrites();
  const draftKey = entry?.id ?? NEW_ENTRY_DRAFT_KEY;
  const [{ draft, isRestored }] = useState(() => openDraft(journal.store.getState(), draftKey, entry));
  const [isFinished, setIsFinished] = useState(false);

  const request = useRequestForm({
    schema: entryFormSchema,
    defaultValues: draft.values,
    onSubmit: async (fields) => {
      await saveEntry(draft.entryId, { ...fields, createdAt: draft.createdAt }, draft.base);
      showToast('Saved to your journal');
      setIsFinished(true);
    },
  });
  const { control, formState } = request.form;
  const hasChanges = isRestored || formState.isDirty;
  const isUnsaved = hasChanges && !isFinished;
  const values = useWatch({ control, compute: (current: EntryFormValues) => ({ ...current }) });

  useStoredDraft(draftKey, draft, isUnsaved ? values : undefined);
  useDiscardGuard(isUnsaved, {
    onDiscard: () => void journal.saveDraft(draftKey, undefined).catch(reportError),
  });
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const confirmDeletion = () =>
    void runConfirmedAction({
      title: 'Delete this entry?',
      message: 'It’s removed from all your phones, for good.',
      confirmLabel: 'Delete',
      successMessage: 'Entry deleted',
      action: () => deleteEntry(draft.entryId).then(() => setIsFinished(true)),
    });

  return { request, control, hasChanges, isRestored, confirmDeletion };
}
