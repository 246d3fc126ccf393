import { createAccountStore } from './account-store';

const useCommentDraftStore = createAccountStore<{ drafts: Partial<Record<string, string>> }>({
  name: 'comment-drafts',
  version: 1,
  initialState: { drafts: {} },
});

/** Returns the unsent text of the comment field of a post. */
export function useCommentDraft(postId: string): string {
  return useCommentDraftStore((state) => state.drafts[postId] ?? '');
}

/** Stores the comment draft of a post; an empty `text` deletes it. */
export function setCommentDraft(postId: string, text: string): void {
  useCommentDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [postId]: text || undefined } }));
}

/** Puts a mention of `handle` at the start of a post's draft, unless the draft has one. */
export function addMentionToCommentDraft(postId: string, handle: string): void {
  const draft = useCommentDraftStore.getState().drafts[postId] ?? '';
  const mention = `@${handle} `;
  if (!draft.includes(mention)) setCommentDraft(postId, mention + draft);
}
