import { postKeys } from '@/queries/post/post-keys';
import type { MarkerFilter, SpotFilter } from '@/services/spot.service';

/** Query keys of spots. Lists and markers hold positions in their keys, so they must never be persisted. */
export const spotKeys = {
  all: ['spots'] as const,
  markerSets: ['spots', 'markers'] as const,
  lists: ['spots', 'list'] as const,
  details: ['spots', 'detail'] as const,
  markers: (filter: MarkerFilter) => [...spotKeys.markerSets, filter] as const,
  list: (filter: SpotFilter) => [...spotKeys.lists, filter] as const,
  detail: (spotId: string | undefined) => [...spotKeys.details, spotId] as const,
  posts: (spotId: string) => [...postKeys.lists, 'spot', spotId] as const,
};
