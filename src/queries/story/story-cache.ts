import type { QueryClient } from '@tanstack/react-query';

import type { Story, StoryRailEntry, StoryView } from '@/dtos';
import { flattenPages, removeCachedItems, updateCachedItems } from '@/queries/paged';

import { storyKeys } from './story-keys';

/** Applies `changes` to every cached copy of a story. */
export function updateCachedStory(queryClient: QueryClient, storyId: string, changes: Partial<Story>): void {
  updateCachedItems<Story>(queryClient, storyKeys.lists, (story) =>
    story.id === storyId ? { ...story, ...changes } : story,
  );
}

/** Marks a story as seen, and its author's rail entry too once no unseen story is left. */
export function markCachedStorySeen(queryClient: QueryClient, { id, author }: Story): void {
  updateCachedStory(queryClient, id, { seen: true });
  const stories = flattenPages<Story>(queryClient.getQueryData(storyKeys.byUser(author.id)));
  if (stories.length === 0 || stories.some((story) => !story.seen)) return;
  updateCachedItems<StoryRailEntry>(queryClient, storyKeys.rail, (entry) =>
    entry.author.id === author.id ? { ...entry, hasUnseen: false } : entry,
  );
}

/** Removes the stories, rail entry, tags and views of `userId`. */
export function removeCachedStoryMember(queryClient: QueryClient, userId: string): void {
  removeCachedItems<StoryRailEntry>(queryClient, storyKeys.rail, ({ author }) => author.id === userId);
  removeCachedItems<StoryView>(queryClient, storyKeys.viewerLists, ({ viewer }) => viewer.id === userId);
  removeCachedItems<Story>(queryClient, storyKeys.lists, ({ author }) => author.id === userId);
  updateCachedItems<Story>(queryClient, storyKeys.lists, (story) => ({
    ...story,
    tags: story.tags.filter((tag) => tag.targetId !== userId),
  }));
}
