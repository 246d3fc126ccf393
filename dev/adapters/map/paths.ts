import type { Coordinates } from '@/utils/spot/geo';
import { convertToPoint, getViewportBounds, type MapPoint, type MapViewport } from '@/utils/spot/map-camera';

import { OUTLINES } from './geography';

const MIN_SEGMENT_LENGTH = 2;
const MIN_GRID_SPACING = 56;

function formatPoint({ x, y }: MapPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildRingPath(ring: Coordinates[], viewport: MapViewport): string {
  const points: MapPoint[] = [];
  for (const coordinates of ring) {
    const point = convertToPoint(coordinates, viewport);
    const previous = points.at(-1);
    if (!previous || Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_SEGMENT_LENGTH)
      points.push(point);
  }
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** Returns the SVG path of the visible parts of Germany, or of all other countries. */
export function buildLandPath(viewport: MapViewport, isHomeCountry: boolean): string {
  const { south, west, north, east } = getViewportBounds(viewport);
  return OUTLINES.filter((outline) => outline.isHomeCountry === isHomeCountry)
    .filter(
      ({ bounds }) =>
        bounds.south < north && bounds.north > south && bounds.west < east && bounds.east > west,
    )
    .map(({ ring }) => buildRingPath(ring, viewport))
    .join('');
}

/** Returns the SVG path of a river, which curves through the middle of each segment of its course. */
export function buildRiverPath(course: Coordinates[], viewport: MapViewport): string {
  const points = course.map((coordinates) => convertToPoint(coordinates, viewport));
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? point;
    return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}`;
}

/** Returns the SVG path of a grid that is fixed to the ground, so that movement shows where nothing else is drawn. */
export function buildGridPath(viewport: MapViewport): string {
  const { zoom, width, height } = viewport;
  const spacing = MIN_GRID_SPACING * 2 ** (zoom % 1);
  const origin = convertToPoint({ lat: 0, lon: 0 }, viewport);
  const listOffsets = (start: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / spacing) + 1 },
      (_, index) => (start % spacing) + index * spacing,
    );
  return [
    ...listOffsets(origin.x, width).map((x) => `M${formatPoint({ x, y: 0 })}V${height}`),
    ...listOffsets(origin.y, height).map((y) => `M${formatPoint({ x: 0, y })}H${width}`),
  ].join('');
}
