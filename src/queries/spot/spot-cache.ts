import type { QueryClient } from '@tanstack/react-query';

import type { MapMarkers, Spot } from '@/dtos';
import { removeCachedPreviews } from '@/queries/content/card-cache';
import { getCachedItems, removeCachedItems } from '@/queries/paged';
import { updateCachedPosts } from '@/queries/post/post-cache';
import { postKeys } from '@/queries/post/post-keys';

import { spotKeys } from './spot-keys';

/** Stores a saved spot, or null for a deleted one, and reloads the posts that carry its name. */
export function setCachedSpot(queryClient: QueryClient, spotId: string, spot: Spot | null): void {
  queryClient.setQueryData(spotKeys.detail(spotId), spot);
  if (spot?.postCount !== 0) void queryClient.invalidateQueries({ queryKey: postKeys.all });
}

/** Removes a spot from the map, lists, posts and cards; its detail query then holds null. */
export function removeCachedSpot(queryClient: QueryClient, spotId: string): void {
  queryClient.setQueryData(spotKeys.detail(spotId), null);
  removeCachedItems<Spot>(queryClient, spotKeys.lists, ({ id }) => id === spotId);
  queryClient.setQueriesData<MapMarkers>(
    { queryKey: spotKeys.markerSets },
    (markers) => markers && { ...markers, pins: markers.pins.filter(({ id }) => id !== spotId) },
  );
  updateCachedPosts(queryClient, (post) =>
    post.spotId === spotId
      ? { ...post, spotId: undefined, spotName: undefined, spotUnavailable: true }
      : post,
  );
  removeCachedPreviews(queryClient, ({ id }) => id === spotId);
}

/** Removes the spots and pins that name `creatorId`, which public ones do not. */
export function removeCachedSpotsByCreator(queryClient: QueryClient, creatorId: string): void {
  const details = queryClient.getQueriesData<Spot | null>({ queryKey: spotKeys.details });
  const spots = [...details.map(([, spot]) => spot), ...getCachedItems<Spot>(queryClient, spotKeys.lists)];
  for (const spot of spots) {
    if (spot?.creator?.id === creatorId) removeCachedSpot(queryClient, spot.id);
  }
  const markerSets = queryClient.getQueriesData<MapMarkers>({ queryKey: spotKeys.markerSets });
  for (const pin of markerSets.flatMap(([, markers]) => markers?.pins ?? [])) {
    if (pin.creatorId === creatorId) removeCachedSpot(queryClient, pin.id);
  }
}
