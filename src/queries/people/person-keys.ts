import type { BuddyList } from '@/dtos';
import type { FollowList } from '@/services/people.service';

/**
 * Query keys of members. `lists` holds pages whose items extend `Person`; `details` holds one such item,
 * or null once that member is blocked.
 */
export const personKeys = {
  all: ['people'] as const,
  lists: ['people', 'list'] as const,
  buddyLists: ['people', 'list', 'buddies'] as const,
  details: ['people', 'detail'] as const,
  blocked: ['people', 'blocked'] as const,
  suggestions: (interests: string[], creatorsOnly: boolean) =>
    [...personKeys.lists, 'suggestions', interests, creatorsOnly] as const,
  search: (query: string) => [...personKeys.lists, 'search', query] as const,
  follows: (userId: string, list: FollowList) => [...personKeys.lists, list, userId] as const,
  buddies: (state: BuddyList) => [...personKeys.buddyLists, state] as const,
  detail: (handle: string) => [...personKeys.details, 'handle', handle] as const,
  inviteOwner: (code: string) => [...personKeys.details, 'invite', code] as const,
};
