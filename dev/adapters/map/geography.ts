import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { MapBounds } from '@/dtos';
import type { Coordinates } from '@/utils/spot/geo';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would make the type checker read 750 kB of JSON.
const atlas: Topology<{ countries: GeometryCollection }> = require('world-atlas/countries-50m.json');

const GERMANY_ID = '276';

/** The outer ring of one landmass of a country. */
interface Outline {
  isHomeCountry: boolean;
  ring: Coordinates[];
  bounds: MapBounds;
}

function buildOutline(positions: Position[], isHomeCountry: boolean): Outline {
  const lons = positions.map(([lon]) => lon);
  const lats = positions.map(([, lat]) => lat);
  // A ring that crosses the antimeridian continues eastwards, or it would be drawn across the whole map.
  const crossesAntimeridian = Math.max(...lons) - Math.min(...lons) > 180;
  const unwrappedLons = lons.map((lon) => (crossesAntimeridian && lon < 0 ? lon + 360 : lon));
  return {
    isHomeCountry,
    ring: lats.map((lat, index) => ({ lat, lon: unwrappedLons[index] })),
    bounds: {
      south: Math.min(...lats),
      west: Math.min(...unwrappedLons),
      north: Math.max(...lats),
      east: Math.max(...unwrappedLons),
    },
  };
}

/** Every country's outlines, from Natural Earth. */
export const OUTLINES = feature(atlas, atlas.objects.countries).features.flatMap(({ id, geometry }) => {
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(([outerRing]) => buildOutline(outerRing, id === GERMANY_ID));
});

function buildTown(name: string, lat: number, lon: number, minZoom: number, radiusKm = 0) {
  return { name, lat, lon, minZoom, radiusKm };
}

/** Cities, and districts of Berlin, with the zoom from which each is labelled. Positions are approximate. */
export const TOWNS = [
  buildTown('Berlin', 52.52, 13.405, 4, 17),
  buildTown('Hamburg', 53.551, 9.994, 4, 15),
  buildTown('München', 48.137, 11.575, 4, 11),
  buildTown('Köln', 50.938, 6.96, 4, 11),
  buildTown('Frankfurt', 50.111, 8.682, 4, 9),
  buildTown('Stuttgart', 48.776, 9.183, 4.5, 8),
  buildTown('Leipzig', 51.34, 12.375, 4.5, 9),
  buildTown('Hannover', 52.376, 9.732, 5.3, 8),
  buildTown('Dresden', 51.05, 13.738, 5.3, 9),
  buildTown('Bremen', 53.079, 8.802, 5.3, 9),
  buildTown('Nürnberg', 49.452, 11.077, 5.3, 8),
  buildTown('Dortmund', 51.514, 7.465, 5.3, 9),
  buildTown('Rostock', 54.092, 12.099, 5.3, 6),
  buildTown('Freiburg', 47.999, 7.842, 5.3, 5),
  buildTown('Erfurt', 50.978, 11.029, 5.3, 6),
  buildTown('Kiel', 54.323, 10.123, 5.3, 6),
  buildTown('Düsseldorf', 51.228, 6.773, 6, 8),
  buildTown('Magdeburg', 52.121, 11.628, 6, 6),
  buildTown('Kassel', 51.313, 9.48, 6, 5),
  buildTown('Saarbrücken', 49.24, 6.997, 6, 5),
  buildTown('Potsdam', 52.391, 13.065, 7.5, 5),
  buildTown('Kreuzberg', 52.496, 13.395, 10.3),
  buildTown('Neukölln', 52.472, 13.44, 10.3),
  buildTown('Friedrichshain', 52.521, 13.452, 10.3),
  buildTown('Prenzlauer Berg', 52.541, 13.428, 10.3),
  buildTown('Moabit', 52.53, 13.342, 10.3),
  buildTown('Schöneberg', 52.483, 13.355, 10.3),
  buildTown('Treptow', 52.486, 13.466, 10.3),
];

function parseCourse(course: string): Coordinates[] {
  return course.split(' ').map((pair) => {
    const [lat, lon] = pair.split(',').map(Number);
    return { lat, lon };
  });
}

/** Rough courses of the main rivers, for orientation only. */
export const RIVERS = Object.values({
  rhine:
    '47.66,9.17 47.56,7.59 48.57,7.8 49.04,8.3 49.49,8.45 50,8.28 49.97,7.9 50.36,7.6 50.74,7.11 50.9,7 50.94,6.96 50.98,7 51.23,6.76 51.65,6.6 51.85,6.1',
  elbe: '50.78,14.2 51.06,13.74 51.56,13.01 51.86,12.65 51.87,12.05 52.13,11.65 52.85,12.05 53,11.74 53.37,10.55 53.54,9.98 53.54,9.88 53.57,9.65 53.87,9.1',
  danube: '47.95,8.52 48.39,9.99 48.76,11.43 49.02,12.1 48.57,13.47 48.31,14.29 48.38,15.6 48.22,16.42',
  main: '50.1,11.4 49.9,10.88 50.04,10.23 49.67,10.1 50.05,9.69 49.7,9.26 50.12,8.92 50.105,8.68 50,8.29',
  spree:
    '51.76,14.34 51.94,13.9 52.35,14.2 52.45,13.58 52.465,13.5 52.492,13.49 52.494,13.465 52.503,13.443 52.515,13.418 52.514,13.406 52.524,13.395 52.52,13.378 52.524,13.368 52.516,13.355 52.524,13.335 52.518,13.315 52.535,13.21',
}).map(parseCourse);
