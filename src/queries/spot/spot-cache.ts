import type { QueryClient } from '@tanstack/react-query';

import type { Spot } from '@/dtos';
import { postKeys } from '@/queries/post/post-keys';

import { spotKeys } from './spot-keys';

/** Stores a saved spot, or null for a deleted one, and reloads the posts that carry its name. */
export function setCachedSpot(queryClient: QueryClient, spotId: string, spot: Spot | null): void {
  queryClient.setQueryData(spotKeys.detail(spotId), spot);
  if (spot?.postCount !== 0) void queryClient.invalidateQueries({ queryKey: postKeys.all });
}
