import { create } from 'zustand';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Dialog extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** The dialog that `DialogHost` shows. */
export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

/** Closes the open dialog, if any, and resolves its promise with `isConfirmed`. */
export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Opens a dialog, cancelling any open one, and resolves to true only if the member confirms. */
export function confirm(options: ConfirmOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}
