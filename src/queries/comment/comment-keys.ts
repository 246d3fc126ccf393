/** Query keys of comments. Every query under `lists` holds pages of `Comment`. */
export const commentKeys = {
  lists: ['comments'] as const,
  byPost: (postId: string) => [...commentKeys.lists, postId] as const,
};
