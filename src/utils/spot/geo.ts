/** A position on the globe, in decimal degrees. */
export type Coordinates = { lat: number; lon: number };

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
// A comma without a space separates the two numbers only if they use decimal points.
const COORDINATE_PATTERNS = [
  /^(-?\d+(?:[.,]\d+)?)(?:\s*;\s*|\s*,?\s+)(-?\d+(?:[.,]\d+)?)$/,
  /^(-?\d+\.\d+),(-?\d+\.\d+)$/,
];

/** Returns the great-circle distance in meters. */
export function measureDistance(from: Coordinates, to: Coordinates): number {
  const computeHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = computeHaversine(to.lat - from.lat) + latFactor * computeHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Formats meters as "350 m", "1.2 km" or "480 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters} m`;
  return `${(roundedMeters / 1000).toLocaleString('en', { maximumFractionDigits: meters < 10_000 ? 1 : 0 })} km`;
}

/** Rounds to about a kilometer, which is all that the server learns of where a member is. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Formats coordinates as "52.52000, 13.40500". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Reads a latitude and a longitude with decimal points or commas; returns undefined if either is invalid. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATE_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  if (!match) return undefined;
  const [lat, lon] = match.slice(1).map((value) => Number(value.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}
