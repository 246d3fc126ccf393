import { useState } from 'react';

import { getAdapters } from '@/adapters';

/** Tracks whether a map can be shown. Give it `loadProps`, and `attemptCount` as its key. */
export function useMapStatus() {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  function retryLoad() {
    setStatus('loading');
    setAttemptCount(attemptCount + 1);
  }

  return {
    isAvailable: getAdapters().MapView !== undefined && status !== 'failed',
    hasFailed: status === 'failed',
    attemptCount,
    retryLoad,
    loadProps: {
      onLoad: () => setStatus('loaded'),
      // A map that has loaded stays usable when a later tile fails.
      onLoadError: () => setStatus((current) => (current === 'loaded' ? current : 'failed')),
    },
  };
}
