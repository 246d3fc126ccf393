import type { Audience } from '@/dtos';
import type { DraftMedia } from '@/utils/media/draft-media';
import type { SpotLabel } from '@/utils/spot/spot';

import { createAccountStore } from './account-store';
import { getLastAudience } from './audience.store';

/** A post that is being written. */
export interface PostDraft {
  media: DraftMedia[];
  caption: string;
  audience: Audience;
  spot?: SpotLabel;
}

const usePostDraftStore = createAccountStore<{ draft: PostDraft | null }>({
  name: 'post-draft',
  version: 1,
  initialState: { draft: null },
});

function createEmptyDraft(): PostDraft {
  return { media: [], caption: '', audience: getLastAudience() };
}

/** Returns the account's draft, or an empty one. */
export function usePostDraft(): PostDraft {
  return usePostDraftStore((state) => state.draft) ?? createEmptyDraft();
}

/** Returns the account's draft, or an empty one, outside React. */
export function getPostDraft(): PostDraft {
  return usePostDraftStore.getState().draft ?? createEmptyDraft();
}

/** Changes the draft and saves it. */
export function updatePostDraft(changes: Partial<PostDraft>): void {
  usePostDraftStore.setState({ draft: { ...getPostDraft(), ...changes } });
}

/** Forgets the draft. Its files stay, for the outbox or for the caller to delete. */
export function clearPostDraft(): void {
  usePostDraftStore.setState({ draft: null });
}

/** Reports whether discarding `draft` would lose anything. */
export function hasDraftContent({ media, caption }: PostDraft): boolean {
  return media.length > 0 || caption.trim() !== '';
}
