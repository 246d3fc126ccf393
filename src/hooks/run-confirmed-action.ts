import { showErrorToast } from '@/services/error-toast';
import { confirm } from '@/stores/dialog.store';
import { showToast } from '@/stores/toast.store';

interface ConfirmedAction {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  action: () => Promise<unknown>;
}

/** Asks before a destructive `action`, and reports its outcome in a toast. */
export async function runConfirmedAction({
  action,
  successMessage,
  ...dialog
}: ConfirmedAction): Promise<void> {
  if (!(await confirm({ ...dialog, destructive: true }))) return;
  try {
    await action();
    showToast(successMessage);
  } catch (error) {
    showErrorToast(error);
  }
}
