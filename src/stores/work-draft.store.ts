import { randomUUID } from 'expo-crypto';

import type { Work, WorkKind } from '@/dtos';
import {
  createEmptyWorkForm,
  createWorkForm,
  getFormKey,
  type WorkFieldErrors,
  type WorkForm,
} from '@/utils/writing/work-form';

import { createAccountStore } from './account-store';

/** The phone's copy of an article or recipe that is being written. */
export interface WorkDraft {
  /** Also the `clientId` with which a new work is created. */
  id: string;
  kind: WorkKind;
  form: WorkForm;
  /** The server's revision that `form` is based on; absent before the first save. */
  revision?: Pick<Work, 'id' | 'version' | 'status' | 'live' | 'editorNote'>;
  /** Whether `form` holds changes that the server lacks. */
  isDirty: boolean;
  fieldErrors: WorkFieldErrors;
  /** Why the last save was refused. Autosave pauses until the next edit. */
  refusal?: { code: string; message: string };
}

/** The account's drafts. Every change is written to the phone's storage. */
export const useWorkDraftStore = createAccountStore<{ drafts: WorkDraft[] }>({
  name: 'work-drafts',
  version: 1,
  initialState: { drafts: [] },
});

/** Returns the draft with `draftId`, if it is still on the phone. */
export function useWorkDraft(draftId: string): WorkDraft | undefined {
  return useWorkDraftStore(({ drafts }) => drafts.find(({ id }) => id === draftId));
}

/** Returns the draft with `draftId` outside React. */
export function getWorkDraft(draftId: string): WorkDraft | undefined {
  return useWorkDraftStore.getState().drafts.find(({ id }) => id === draftId);
}

/** Returns the part of `work` that a draft keeps as its `revision`. */
export function getRevision({ id, version, status, live, editorNote }: Work) {
  return { id, version, status, live, editorNote };
}

/** Starts a draft of `work`, or an empty one, and returns its id. Drafts that the server has in full are dropped. */
export function startWorkDraft(kind: WorkKind, work?: Work): string {
  const draft: WorkDraft = {
    id: randomUUID(),
    kind,
    form: work ? createWorkForm(work) : createEmptyWorkForm(kind),
    revision: work && getRevision(work),
    isDirty: false,
    fieldErrors: {},
  };
  useWorkDraftStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ isDirty }) => isDirty)],
  }));
  return draft.id;
}

/** Merges `changes` into a draft. */
export function updateWorkDraft(draftId: string, changes: Partial<WorkDraft>): void {
  useWorkDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
  }));
}

/** Applies an edit to a draft's form, and clears the errors of the changed fields. */
export function editWorkDraft(draftId: string, changes: Partial<WorkForm>): void {
  const draft = getWorkDraft(draftId);
  if (!draft) return;
  const remainingErrors = Object.entries(draft.fieldErrors).filter(
    ([name]) => !(getFormKey(name) in changes),
  );
  updateWorkDraft(draftId, {
    form: { ...draft.form, ...changes },
    isDirty: true,
    fieldErrors: Object.fromEntries(remainingErrors),
    refusal: undefined,
  });
}

/** Deletes a draft from the phone. */
export function removeWorkDraft(draftId: string): void {
  useWorkDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
}
