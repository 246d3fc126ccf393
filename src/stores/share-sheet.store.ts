import { create } from 'zustand';

import type { ContentRef } from '@/dtos';

import { subscribeToAccountChange } from './session.store';

/** What `ShareSheetHost` shows; `card` outlives `isVisible` for the closing animation. */
export const useShareSheetStore = create<{ card?: ContentRef; isVisible: boolean; openCount: number }>(
  () => ({
    isVisible: false,
    openCount: 0,
  }),
);

// The host outlives the session, and one account's sheet must not open for the next.
subscribeToAccountChange(() => useShareSheetStore.setState(useShareSheetStore.getInitialState(), true));

/** Opens the sheet that sends content to chats or to the member's story. */
export function openShareSheet({ kind, id }: ContentRef): void {
  useShareSheetStore.setState(({ openCount }) => ({
    card: { kind, id },
    isVisible: true,
    openCount: openCount + 1,
  }));
}

/** Closes the share sheet. */
export function closeShareSheet(): void {
  useShareSheetStore.setState({ isVisible: false });
}
