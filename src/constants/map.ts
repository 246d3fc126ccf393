import type { MapBounds } from '@/dtos';

/** Germany, which the map opens on. */
export const COUNTRY_BOUNDS: MapBounds = { south: 47.27, west: 5.87, north: 55.06, east: 15.04 };

/** Zoom levels. A cluster that remains at `maxClustering` opens as a list. */
export const MAP_ZOOM = { min: 3, nearby: 11.5, spot: 13, maxClustering: 16, max: 18 };

/** The server's limits on a spot's text, in characters. */
export const SPOT_LIMITS = { name: 80, city: 80, address: 120, description: 500 };
