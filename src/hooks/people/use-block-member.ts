import { useQueryClient } from '@tanstack/react-query';

import type { UserSummary } from '@/dtos';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useOutbox } from '@/outbox/use-outbox';
import { removeCachedMember } from '@/queries/people/remove-cached-member';

/** Returns a function that asks, then queues a block and removes the member's content at once. */
export function useBlockMember(onQueued?: () => void): (user: UserSummary) => Promise<void> {
  const outbox = useOutbox();
  const queryClient = useQueryClient();

  return ({ id, handle, displayName }) =>
    runConfirmedAction({
      title: `Block ${displayName}?`,
      message:
        'You won’t see each other on Sepal, and you’ll stop being buddies or following each other. We won’t tell them.',
      confirmLabel: 'Block',
      successMessage: `${displayName} is blocked`,
      async action() {
        await outbox.enqueue('block', { id, handle });
        removeCachedMember(queryClient, { id });
        onQueued?.();
      },
    });
}
