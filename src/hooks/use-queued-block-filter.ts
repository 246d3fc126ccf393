import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOutboxItems } from '@/outbox/use-outbox';
import { removeCachedMember } from '@/queries/people/remove-cached-member';

/**
 * Removes a member from every response for as long as their block is queued, and so unknown to the server.
 * Cache listeners run before components are notified, so the content is never rendered.
 */
export function useQueuedBlockFilter(): void {
  const queryClient = useQueryClient();
  const queuedBlocks = useOutboxItems('block');

  useEffect(() => {
    return queryClient.getQueryCache().subscribe((event) => {
      const isResponse = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (isResponse) queuedBlocks.forEach(({ payload }) => removeCachedMember(queryClient, payload));
    });
  }, [queryClient, queuedBlocks]);
}
