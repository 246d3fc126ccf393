import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The open dialog. It lives outside the page, so that a refetch that removes its row keeps its input. */
export const useDialogStore = create<{ dialog: ReactNode }>(() => ({ dialog: null }));

/** Shows `dialog` until `closeDialog` or the next change of page. */
export function openDialog(dialog: ReactNode): void {
  useDialogStore.setState({ dialog });
}

/** Closes the dialog of `openDialog`. */
export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}
