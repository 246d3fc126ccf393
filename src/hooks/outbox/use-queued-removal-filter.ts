import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOutboxItems } from '@/outbox/use-outbox';
import { removeCachedTarget } from '@/queries/moderation/remove-cached-target';
import { removeCachedMember } from '@/queries/people/remove-cached-member';

/**
 * Removes a member or an item from every response while its block or report is queued, and so unknown to the server.
 * Cache listeners run before components are notified, so the content is never rendered.
 */
export function useQueuedRemovalFilter(): void {
  const queryClient = useQueryClient();
  const queuedBlocks = useOutboxItems('block');
  const queuedReports = useOutboxItems('report');

  useEffect(() => {
    return queryClient.getQueryCache().subscribe((event) => {
      const isResponse = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (!isResponse) return;
      queuedBlocks.forEach(({ payload }) => removeCachedMember(queryClient, payload));
      queuedReports.forEach(({ payload }) => removeCachedTarget(queryClient, payload.report.target));
    });
  }, [queryClient, queuedBlocks, queuedReports]);
}
