import { createAccountStore } from './account-store';

/** The unsent text of each message and comment field, by the id of its chat or post. */
const useTextDraftStore = createAccountStore<Partial<Record<string, string>>>({
  name: 'text-drafts',
  version: 1,
  initialState: {},
});

/** Returns the draft of a chat or a post. */
export function useTextDraft(targetId: string): string {
  return useTextDraftStore((drafts) => drafts[targetId] ?? '');
}

/** Replaces a draft with the result of `update`; an empty result deletes it. */
export function updateTextDraft(targetId: string, update: (draft: string) => string): void {
  useTextDraftStore.setState((drafts) => ({ [targetId]: update(drafts[targetId] ?? '') || undefined }));
}

/** Removes `queuedText` from a draft, and keeps what was typed after it while the outbox was storing it. */
export function removeQueuedText(targetId: string, queuedText: string): void {
  updateTextDraft(targetId, (draft) => (draft.startsWith(queuedText) ? draft.slice(queuedText.length) : ''));
}
