import type { SpotType } from '@/dtos';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { flattenPages } from '@/queries/paged';
import { useSpots } from '@/queries/spot/use-spots';
import { useMapStore } from '@/stores/map.store';
import { measureDistance } from '@/utils/spot/geo';

/** Finds spots while the member types, nearest to the member or else to the middle of the map first. */
export function useSpotSearch(searchText: string, type?: SpotType) {
  const origin = useMapStore((state) => state.listOrigin ?? state.memberPosition ?? state.camera?.center);
  const phrase = useDebouncedValue(searchText.trim());
  const query = useSpots(phrase, type, origin);
  const spots = flattenPages(query.data);
  // The server orders by a rounded origin.
  if (origin) spots.sort((first, second) => measureDistance(origin, first) - measureDistance(origin, second));
  return { query, spots, phrase };
}
