/** Query keys of members. `lists` holds pages whose items extend `Person`; `details` holds one such item. */
export const personKeys = {
  all: ['people'] as const,
  lists: ['people', 'list'] as const,
  details: ['people', 'detail'] as const,
  suggestions: (interests: string[]) => [...personKeys.lists, 'suggestions', interests] as const,
  search: (query: string) => [...personKeys.lists, 'search', query] as const,
  detail: (handle: string) => [...personKeys.details, handle] as const,
};
