import type { Feed } from '@/dtos';
import { personKeys } from '@/queries/people/person-keys';

/** Query keys of posts. Every query under `lists` holds `InfiniteData<PostPage>`. */
export const postKeys = {
  all: ['posts'] as const,
  lists: ['posts', 'list'] as const,
  details: ['posts', 'detail'] as const,
  feed: (feed: Feed) => [...postKeys.lists, 'feed', feed] as const,
  byUser: (userId: string) => [...postKeys.lists, 'user', userId] as const,
  byHashtag: (tag: string) => [...postKeys.lists, 'hashtag', tag] as const,
  detail: (postId: string) => [...postKeys.details, postId] as const,
  likers: (postId: string) => [...personKeys.lists, 'likers', postId] as const,
};
