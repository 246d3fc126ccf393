import { COUNTRY_BOUNDS, MAP_ZOOM } from '@/constants/map';
import type { MapBounds } from '@/dtos';

import type { Coordinates } from './geo';

/** What a flat, north-up Web Mercator map shows. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** A camera with the size of its map in px. */
export interface MapViewport extends MapCamera, MapSize {}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapPoint {
  x: number;
  y: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_MERCATOR_LAT = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;
// The share of the map's width and height that the search field and the tab bar leave free.
const COUNTRY_FILL = { x: 0.92, y: 0.62 };
const CLUSTER_FILL = { x: 0.65, y: 0.4 };
// About a kilometer, so that the bounds of a map centered on the member do not reveal their position.
const MIN_BOUNDS_STEP = 0.01;
// Markers still do not overlap this far below the zoom that they were clustered for.
const CLUSTER_ZOOM_TOLERANCE = 0.25;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function projectCoordinates({ lat, lon }: Coordinates, zoom: number): MapPoint {
  const pixelsPerDegree = (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / 360;
  const northing = Math.asinh(Math.tan(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE));
  return { x: lon * pixelsPerDegree, y: (-northing / RADIANS_PER_DEGREE) * pixelsPerDegree };
}

function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const degreesPerPixel = 360 / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
  return {
    lat: Math.atan(Math.sinh(-y * degreesPerPixel * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lon: clamp(x * degreesPerPixel, -180, 180),
  };
}

/** Returns where `coordinates` are drawn, in px from the map's top left corner. */
export function convertToPoint(
  coordinates: Coordinates,
  { center, zoom, width, height }: MapViewport,
): MapPoint {
  const origin = projectCoordinates(center, zoom);
  const point = projectCoordinates(coordinates, zoom);
  return { x: point.x - origin.x + width / 2, y: point.y - origin.y + height / 2 };
}

/** Reverses `convertToPoint`. */
export function convertToCoordinates(
  { x, y }: MapPoint,
  { center, zoom, width, height }: MapViewport,
): Coordinates {
  const origin = projectCoordinates(center, zoom);
  return unprojectPoint({ x: origin.x + x - width / 2, y: origin.y + y - height / 2 }, zoom);
}

/** Returns the bounds of the viewport, widened by `margin` px on each side. */
export function getViewportBounds(viewport: MapViewport, margin = 0): MapBounds {
  const topLeft = convertToCoordinates({ x: -margin, y: -margin }, viewport);
  const bottomRight = convertToCoordinates(
    { x: viewport.width + margin, y: viewport.height + margin },
    viewport,
  );
  return { south: bottomRight.lat, west: topLeft.lon, north: topLeft.lat, east: bottomRight.lon };
}

/** Reports whether the coordinates lie inside `bounds`. */
export function isInsideBounds({ lat, lon }: Coordinates, { south, west, north, east }: MapBounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

/** Limits `zoom` to the map's range. */
export function clampZoom(zoom: number): number {
  return clamp(zoom, MAP_ZOOM.min, MAP_ZOOM.max);
}

function fitBounds(bounds: MapBounds, { width, height }: MapSize, fill: MapPoint): MapCamera {
  const topLeft = projectCoordinates({ lat: bounds.north, lon: bounds.west }, 0);
  const bottomRight = projectCoordinates({ lat: bounds.south, lon: bounds.east }, 0);
  const scale = Math.min(
    (width * fill.x) / (bottomRight.x - topLeft.x),
    (height * fill.y) / (bottomRight.y - topLeft.y),
  );
  const middle = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return { center: unprojectPoint(middle, 0), zoom: clampZoom(Math.log2(scale)) };
}

/** Returns the camera that shows the whole country. */
export function getCountryCamera(size: MapSize): MapCamera {
  return fitBounds(COUNTRY_BOUNDS, size, COUNTRY_FILL);
}

/** Returns the camera that shows a cluster's spots, at least one zoom level closer. */
export function getClusterCamera(bounds: MapBounds, viewport: MapViewport): MapCamera {
  const { center, zoom } = fitBounds(bounds, viewport, CLUSTER_FILL);
  return { center, zoom: clamp(zoom, viewport.zoom + 1, MAP_ZOOM.maxClustering) };
}

/** Returns the markers request for a viewport. Its bounds snap outwards to a grid, so a small pan reuses them. */
export function buildMarkerRequest(viewport: MapViewport): MapBounds & { zoom: number } {
  const zoom = Math.min(Math.floor(viewport.zoom + CLUSTER_ZOOM_TOLERANCE), MAP_ZOOM.maxClustering);
  const step = Math.max(180 / 2 ** zoom, MIN_BOUNDS_STEP);
  const snapUp = (degrees: number, limit: number) => Math.min(Math.ceil(degrees / step) * step, limit);
  const { south, west, north, east } = getViewportBounds(viewport);
  return {
    south: -snapUp(-south, 90),
    west: -snapUp(-west, 180),
    north: snapUp(north, 90),
    east: snapUp(east, 180),
    zoom,
  };
}
