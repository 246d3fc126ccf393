import { create } from 'zustand';

import { MAP_ZOOM } from '@/constants/map';
import type { MapPin, SpotType } from '@/dtos';
import type { Coordinates } from '@/utils/spot/geo';
import type { MapCamera } from '@/utils/spot/map-camera';

import { subscribeToAccountChange } from './session.store';

interface MapState {
  searchText: string;
  typeFilter?: SpotType;
  isListShown: boolean;
  /** Replaces the list's usual origin, to list the spots of one cluster. */
  listOrigin?: Coordinates;
  /** Where the map was last told to move. */
  target?: MapCamera;
  /** Where the map last came to rest. */
  camera?: MapCamera;
  selectedPin?: MapPin;
  memberPosition?: Coordinates;
}

/** The state of the Map tab. It tells where the member is, so it lives in memory only. */
export const useMapStore = create<MapState>(() => ({ searchText: '', isListShown: false }));

subscribeToAccountChange(() => useMapStore.setState(useMapStore.getInitialState(), true));

/** Changes the given parts of the Map tab's state. */
export function updateMapState(changes: Partial<MapState>): void {
  useMapStore.setState(changes);
}

/** Moves the map to a spot and selects it. */
export function showSpotOnMap(pin: MapPin): void {
  useMapStore.setState(({ typeFilter }) => ({
    searchText: '',
    typeFilter: typeFilter === pin.type ? typeFilter : undefined,
    isListShown: false,
    listOrigin: undefined,
    target: { center: pin, zoom: MAP_ZOOM.spot },
    selectedPin: pin,
  }));
}

/** Centers the map and the list on the member. */
export function centerOnMember(center: Coordinates): void {
  updateMapState({ target: { center, zoom: MAP_ZOOM.nearby }, listOrigin: undefined });
}

/** Leaves the list or the search results for the map. */
export function closeList(): void {
  updateMapState({ isListShown: false, listOrigin: undefined, searchText: '' });
}
