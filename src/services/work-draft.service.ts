import type { Work } from '@/dtos';
import {
  getRevision,
  getWorkDraft,
  removeWorkDraft,
  updateWorkDraft,
  type WorkDraft,
} from '@/stores/work-draft.store';
import { createWorkContent, createWorkForm, findNumberErrors } from '@/utils/writing/work-form';

import { ApiError, isApiError, isNotFoundError } from './api-error';
import {
  createOwnWork,
  deleteOwnWork,
  discardOwnWorkChanges,
  getOwnWork,
  saveOwnWork,
  submitOwnWork,
  withdrawOwnWork,
} from './writing.service';

async function sendDraft({ id, kind, form, revision }: WorkDraft): Promise<Work> {
  const fields = findNumberErrors(form);
  if (Object.keys(fields).length > 0) {
    throw new ApiError(422, { code: 'invalid_input', message: 'Please check the marked fields.', fields });
  }
  const content = createWorkContent(form);
  // A repeated creation returns the content of the first attempt, so a save always follows it.
  const baseRevision = revision ?? getRevision(await createOwnWork({ clientId: id, kind, content }));
  updateWorkDraft(id, { revision: baseRevision });
  return saveOwnWork(baseRevision.id, { baseVersion: baseRevision.version, content });
}

/** Sends a draft's unsaved changes to the server. A refusal is recorded in the draft and rethrown. */
export async function saveWorkDraft(draftId: string): Promise<Work | undefined> {
  const draft = getWorkDraft(draftId);
  if (!draft?.isDirty) return undefined;
  try {
    const work = await sendDraft(draft);
    const wasEditedMeanwhile = getWorkDraft(draftId)?.form !== draft.form;
    updateWorkDraft(draftId, {
      revision: getRevision(work),
      isDirty: wasEditedMeanwhile,
      refusal: undefined,
    });
    return work;
  } catch (error) {
    if (isApiError(error) && !error.isTransient && getWorkDraft(draftId)?.form === draft.form) {
      const { code, message, fields } = error;
      updateWorkDraft(draftId, {
        refusal: { code, message },
        fieldErrors: { ...draft.fieldErrors, ...fields },
      });
    }
    throw error;
  }
}

/** Saves a draft and sends it to review. The fields that are incomplete are recorded in the draft. */
export async function submitWorkDraft(draftId: string): Promise<Work> {
  await saveWorkDraft(draftId);
  try {
    return await submitOwnWork(getWorkId(draftId));
  } catch (error) {
    if (isApiError(error, 'invalid_input')) updateWorkDraft(draftId, { fieldErrors: error.fields });
    throw error;
  }
}

function getWorkId(draftId: string): string {
  const workId = getWorkDraft(draftId)?.revision?.id;
  if (!workId) throw new Error(`draft ${draftId} has no revision on the server`);
  return workId;
}

/** Takes a draft's work out of review, if it is there, and bases the draft on the newest revision. */
export async function withdrawWorkDraft(draftId: string): Promise<Work> {
  const work = await withdrawOwnWork(getWorkId(draftId));
  updateWorkDraft(draftId, { revision: getRevision(work), refusal: undefined });
  return work;
}

/** Replaces a draft with the server's newest revision. */
export async function reloadWorkDraft(draftId: string): Promise<Work> {
  const work = await getOwnWork(getWorkId(draftId));
  updateWorkDraft(draftId, {
    form: createWorkForm(work),
    revision: getRevision(work),
    isDirty: false,
    fieldErrors: {},
    refusal: undefined,
  });
  return work;
}

/** Drops a draft and the server's unpublished changes, and returns the published revision. */
export async function discardWorkDraft(draftId: string): Promise<Work> {
  const work = await discardOwnWorkChanges(getWorkId(draftId));
  removeWorkDraft(draftId);
  return work;
}

/** Deletes a draft and, if the server has it, its work. */
export async function deleteWorkDraft(draftId: string): Promise<undefined> {
  const workId = getWorkDraft(draftId)?.revision?.id;
  try {
    if (workId) await deleteOwnWork(workId);
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
  removeWorkDraft(draftId);
}
