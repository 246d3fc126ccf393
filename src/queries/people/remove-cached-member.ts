import type { QueryClient } from '@tanstack/react-query';

import type { Comment, Person, UserSummary } from '@/dtos';
import { removeCachedChatMember } from '@/queries/chat/chat-cache';
import { commentKeys } from '@/queries/comment/comment-keys';
import { removeCachedPreviews } from '@/queries/content/card-cache';
import { removeCachedWorksByAuthor } from '@/queries/knowledge/knowledge-cache';
import { removeCachedActor } from '@/queries/notification/notification-cache';
import { removeCachedItems } from '@/queries/paged';
import { removeCachedPosts } from '@/queries/post/post-cache';
import { removeCachedProducts } from '@/queries/product/product-cache';
import { removeCachedLeaderboardEntry } from '@/queries/quiz/quiz-cache';
import { removeCachedSpotsByCreator } from '@/queries/spot/spot-cache';
import { removeCachedStoryMember } from '@/queries/story/story-cache';

import { personKeys } from './person-keys';

/**
 * Removes a blocked member and their content from the cache, and with it from the persisted copy.
 * It must start no fetch: while the block is queued, it runs after every response.
 */
export function removeCachedMember(queryClient: QueryClient, { id }: Pick<UserSummary, 'id'>) {
  removeCachedChatMember(queryClient, id);
  removeCachedPosts(queryClient, (post) => post.author.id === id);
  removeCachedStoryMember(queryClient, id);
  removeCachedItems<Comment>(queryClient, commentKeys.lists, (comment) => comment.author.id === id);
  removeCachedItems<Person>(queryClient, personKeys.lists, (person) => person.user.id === id);
  removeCachedActor(queryClient, id);
  removeCachedProducts(queryClient, (product) => product.brand.id === id);
  removeCachedWorksByAuthor(queryClient, id);
  removeCachedSpotsByCreator(queryClient, id);
  removeCachedLeaderboardEntry(queryClient, id);
  removeCachedPreviews(queryClient, ({ preview }) => preview?.authorId === id);
  queryClient.setQueriesData<Person | null>({ queryKey: personKeys.details }, (person) =>
    person?.user.id === id ? null : undefined,
  );
}
