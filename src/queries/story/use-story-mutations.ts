import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Story } from '@/dtos';
import { removeCachedItems } from '@/queries/paged';
import { applyCacheUpdate } from '@/queries/running-fetches';
import { deleteStory, removeOwnStoryTag, viewStory } from '@/services/story.service';
import { getMe } from '@/stores/session.store';

import { markCachedStorySeen, updateCachedStory } from './story-cache';
import { storyKeys } from './story-keys';

/** Marks a story as seen at once. After a failure, it is unseen again when it is next loaded. */
export function useViewStory() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (story: Story) => viewStory(story.id),
    onMutate: (story) => markCachedStorySeen(queryClient, story),
  });
}

/** Deletes the own story with the given id and removes it from every list. */
export function useDeleteStory() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteStory,
    onSuccess(_result, storyId) {
      applyCacheUpdate(queryClient, storyKeys.lists, () =>
        removeCachedItems<Story>(queryClient, storyKeys.lists, (story) => story.id === storyId),
      );
      void queryClient.invalidateQueries({ queryKey: storyKeys.rail });
    },
  });
}

/** Removes the signed-in member's tag from a story. */
export function useRemoveOwnStoryTag() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (story: Story) => removeOwnStoryTag(story.id),
    onSuccess: (_result, { id, tags }) =>
      updateCachedStory(queryClient, id, { tags: tags.filter((tag) => tag.targetId !== getMe().id) }),
  });
}
