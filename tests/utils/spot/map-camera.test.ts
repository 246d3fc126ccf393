import {
  buildMarkerRequest,
  getClusterCamera,
  getCountryCamera,
  getViewportBounds,
  isInsideBounds,
} from '@/utils/spot/map-camera';

const SIZE = { width: 320, height: 640 };
const VIEWPORT = { ...SIZE, center: { lat: 52.5043, lon: 13.4043 }, zoom: 12 };

it('opens on a camera that shows the far ends of the country', () => {
  const bounds = getViewportBounds({ ...SIZE, ...getCountryCamera(SIZE) });

  expect(isInsideBounds({ lat: 55.05, lon: 5.9 }, bounds)).toBe(true);
  expect(isInsideBounds({ lat: 47.3, lon: 15 }, bounds)).toBe(true);
});

it('requests bounds that cover the viewport', () => {
  const { south, west, north, east } = getViewportBounds(VIEWPORT);

  const request = buildMarkerRequest(VIEWPORT);

  expect(isInsideBounds({ lat: south, lon: west }, request)).toBe(true);
  expect(isInsideBounds({ lat: north, lon: east }, request)).toBe(true);
});

it('sends the same bounds for centers 200 m apart, even at the highest zoom', () => {
  const viewport = { ...VIEWPORT, zoom: 18 };

  const request = buildMarkerRequest({ ...viewport, center: { lat: 52.506, lon: 13.406 } });

  expect(request).toEqual(buildMarkerRequest(viewport));
});

it('keeps the requested bounds on the globe', () => {
  const request = buildMarkerRequest({ ...SIZE, center: { lat: 85, lon: 179 }, zoom: 3 });

  expect(request).toMatchObject({ north: 90, east: 180 });
});

it('zooms a cluster of identical positions to the last clustering level', () => {
  const camera = getClusterCamera({ south: 52, north: 52, west: 13, east: 13 }, VIEWPORT);

  expect(camera.zoom).toBe(16);
});
