import type { UserSummary } from '@/dtos';
import { removeCachedMember } from '@/queries/people/remove-cached-member';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { blockUser } from '@/services/relationship.service';

import type { OutboxHandler } from '../types';

/** Sends a block. It changes counts and relationships anywhere, so every query is invalidated. */
export const blockHandler: OutboxHandler<Pick<UserSummary, 'id' | 'handle'>> = {
  noun: { singular: 'block', plural: 'blocks' },
  getPartition: ({ id }) => `block:${id}`,
  getSummary: ({ handle }) => `@${handle}`,
  replacesUnsentItems: true,

  async send(user, { queryClient, signal }) {
    await blockUser(user.id, signal);
    // A fetch that reached the server before the block must settle while the item is queued: see useQueuedRemovalFilter.
    await waitForRunningFetches(queryClient, []);
    removeCachedMember(queryClient, user);
    void queryClient.invalidateQueries();
  },

  onDiscard: (_user, { queryClient }) => void queryClient.invalidateQueries(),
};
