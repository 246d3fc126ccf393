import { showToast } from '@/stores/toast.store';

import { getErrorMessage } from './api-error';

/** Shows a failure that belongs to no form. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}
