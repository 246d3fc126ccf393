import { create } from 'zustand';

import { reportError } from '@/adapters/report-error';

import { STORAGE_FAILURE_MESSAGE } from './record-storage';
import { useSessionStore } from './session.store';
import { showToast } from './toast.store';

/** Whether the latest write failed, by collection name. */
const failureStore = create<Partial<Record<string, boolean>>>(() => ({}));

/** Tells the member when `write` fails. Each keystroke writes, so consecutive failures of a collection show once. */
export function watchDraftWrite(collectionName: string, write: Promise<void>): void {
  function handleFailure(error: unknown) {
    const hasSessionEnded = useSessionStore.getState().user === null;
    if (hasSessionEnded || failureStore.getState()[collectionName]) return;
    failureStore.setState({ [collectionName]: true });
    reportError(error);
    showToast(STORAGE_FAILURE_MESSAGE, { tone: 'error' });
  }

  write.then(() => failureStore.setState({ [collectionName]: false }), handleFailure);
}
