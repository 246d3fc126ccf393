import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useWorkDraftMutation } from '@/queries/writing/use-own-works';
import { saveWorkDraft } from '@/services/work-draft.service';
import { useWorkDraftStore } from '@/stores/work-draft.store';

const SAVE_DELAY_MS = 2_000;
const RETRY_DELAY_MS = 8_000;

/** Sends unsaved drafts to the server while the phone is online, also after their editor has closed. */
export function useWorkAutosave(): void {
  const isOnline = useIsOnline();
  const draftId = useWorkDraftStore(
    ({ drafts }) => drafts.find((draft) => draft.isDirty && !draft.refusal)?.id,
  );
  const { mutate: saveDraft, status, submittedAt } = useWorkDraftMutation(saveWorkDraft);

  // submittedAt schedules the next attempt even if no render saw the last one pending.
  useEffect(() => {
    if (!draftId || !isOnline || status === 'pending') return;
    const timer = setTimeout(() => saveDraft(draftId), status === 'error' ? RETRY_DELAY_MS : SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draftId, isOnline, status, submittedAt, saveDraft]);
}
