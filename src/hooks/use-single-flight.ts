import { useRef } from 'react';

import { showErrorToast } from '@/services/error-toast';

/** Wraps `action` so that a call is ignored while an earlier one runs, and a failure shows as a toast. */
export function useSingleFlight(action: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);

  return async () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await action().catch(showErrorToast);
    isRunningRef.current = false;
  };
}
