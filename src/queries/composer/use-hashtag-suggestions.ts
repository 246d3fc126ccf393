import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { suggestHashtags } from '@/services/post.service';

/** Returns the hashtags that start with `query`. Suggestions are optional, so a failure gives none. */
export function useHashtagSuggestions(query: string): string[] {
  const { data } = useQuery({
    queryKey: ['hashtags', 'suggestions', query],
    queryFn: ({ signal }) => suggestHashtags(query, signal),
    placeholderData: keepPreviousData,
  });
  return data?.items.map(({ tag }) => tag) ?? [];
}
