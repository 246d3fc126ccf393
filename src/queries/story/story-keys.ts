/** Query keys of stories. Every query under `lists` holds `InfiniteData<StoryPage>`. */
export const storyKeys = {
  all: ['stories'] as const,
  rail: ['stories', 'rail'] as const,
  lists: ['stories', 'list'] as const,
  archive: ['stories', 'list', 'archive'] as const,
  viewerLists: ['stories', 'viewers'] as const,
  byUser: (userId: string) => [...storyKeys.lists, 'user', userId] as const,
  byId: (storyId: string) => [...storyKeys.lists, 'id', storyId] as const,
  viewers: (storyId: string) => [...storyKeys.viewerLists, storyId] as const,
};
