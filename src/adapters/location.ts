import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Coordinates } from '@/utils/spot/geo';

const MAX_POSITION_AGE_MS = 60_000;

/** The phone's position. */
export interface LocationAdapter {
  /** Asks for permission if needed. Resolves to null if it is denied, and rejects if there is no fix. */
  requestPosition(): Promise<Coordinates | null>;
}

/** The position from expo-location, read once per request and never watched. */
export const nativeLocation: LocationAdapter = {
  async requestPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ?? (await getCurrentPositionAsync());
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
