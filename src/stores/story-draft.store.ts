import type { Audience, StoryTag } from '@/dtos';
import type { DraftMedia } from '@/utils/media/draft-media';

import { createAccountStore } from './account-store';

/** What the editor adds to a picked photo or video. */
export interface StoryEdits {
  tags: StoryTag[];
  altText: string;
  audience: Audience;
}

/** A story that is being edited. */
export interface StoryDraft extends StoryEdits {
  media: DraftMedia;
}

const storyDraftStore = createAccountStore<{ draft: StoryDraft | null }>({
  name: 'story-draft',
  version: 1,
  initialState: { draft: null },
});

/** Returns the draft of the open editor, or the one that a termination or an expired session left. */
export function getStoryDraft(): StoryDraft | null {
  return storyDraftStore.getState().draft;
}

/** Stores the draft; null forgets it and leaves its file. */
export function saveStoryDraft(draft: StoryDraft | null): void {
  storyDraftStore.setState({ draft });
}
