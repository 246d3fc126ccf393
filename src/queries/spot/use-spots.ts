import { hashKey, keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { SpotType } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { convertNotFoundToNull } from '@/services/api-error';
import { getMapMarkers, getSpot, listSpotPosts, listSpots } from '@/services/spot.service';
import { roundCoordinates, type Coordinates } from '@/utils/spot/geo';
import { buildMarkerRequest, type MapViewport } from '@/utils/spot/map-camera';

import { spotKeys } from './spot-keys';

/** Loads the markers around a viewport, and keeps the previous ones meanwhile and while offline. */
export function useMapMarkers(viewport: MapViewport, type: SpotType | undefined, isOnline: boolean) {
  const nextRequest = buildMarkerRequest(viewport);
  const [request, setRequest] = useState(nextRequest);
  if (isOnline && hashKey([request]) !== hashKey([nextRequest])) setRequest(nextRequest);
  const filter = { ...request, type };
  return useQuery({
    queryKey: spotKeys.markers(filter),
    queryFn: ({ signal }) => getMapMarkers(filter, signal),
    placeholderData: keepPreviousData,
  });
}

/** Loads the matching spots by distance from `origin`, which is rounded before it leaves the phone. */
export function useSpots(query: string, type: SpotType | undefined, origin: Coordinates | undefined) {
  const filter = { query, type, ...(origin && roundCoordinates(origin)) };
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: spotKeys.list(filter),
      fetchPage: (cursor, signal) => listSpots(filter, cursor, signal),
    }),
  );
}

/** Loads one spot; `data` is null once it is deleted or no longer shared with the member. */
export function useSpot(spotId: string | undefined) {
  return useQuery({
    queryKey: spotKeys.detail(spotId),
    queryFn: spotId ? ({ signal }) => getSpot(spotId, signal).catch(convertNotFoundToNull) : skipToken,
  });
}

/** Loads the posts at a spot, anew each time that its page opens. */
export function useSpotPosts(spotId: string) {
  return useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: spotKeys.posts(spotId),
      fetchPage: (cursor, signal) => listSpotPosts(spotId, cursor, signal),
    }),
    staleTime: 0,
  });
}
