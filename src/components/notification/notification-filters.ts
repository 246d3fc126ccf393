/** The filters above the list, in order. Each but `all` is a topic of the API. */
export const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'likes', label: 'Likes' },
  { value: 'followers', label: 'Followers' },
  { value: 'comments', label: 'Comments' },
  { value: 'tags', label: 'Tags' },
  { value: 'buddies', label: 'Buddies' },
] as const;

export type NotificationFilter = (typeof FILTER_OPTIONS)[number]['value'];
