import { createAccountStore } from './account-store';

const useMessageDraftStore = createAccountStore<Partial<Record<string, string>>>({
  name: 'message-drafts',
  version: 1,
  initialState: {},
});

/** Returns the unsent text of a chat's message field. */
export function useMessageDraft(chatId: string): string {
  return useMessageDraftStore((drafts) => drafts[chatId] ?? '');
}

/** Replaces a chat's draft with the result of `update`; an empty result deletes it. */
export function updateMessageDraft(chatId: string, update: (draft: string) => string): void {
  useMessageDraftStore.setState((drafts) => ({ [chatId]: update(drafts[chatId] ?? '') || undefined }));
}
