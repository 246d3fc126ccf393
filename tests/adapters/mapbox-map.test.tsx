import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { Text } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { createMapboxMap } from '@/adapters/mapbox-map';
import { ColorSchemeContext, type ColorScheme } from '@/theme';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof React>('react');
  const { View } = jest.requireActual('react-native');
  return {
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    MapView: (props: object) => <View testID="map" {...props} />,
    MarkerView: (props: object) => <View testID="marker" {...props} />,
    Camera({ ref }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
  };
});

const BERLIN = { lat: 52.5, lon: 13.25 };

async function renderMap(props: Partial<MapViewProps> = {}, colorScheme: ColorScheme = 'light') {
  const MapboxMap = createMapboxMap('pk.test');
  if (!MapboxMap) throw new Error('createMapboxMap returned no view for a token');
  await renderAsync(
    <ColorSchemeContext value={colorScheme}>
      <MapboxMap target={{ center: BERLIN, zoom: 12 }} {...props} />
    </ColorSchemeContext>,
  );
  return screen.getByTestId('map');
}

it('provides no view without an access token', () => {
  expect(createMapboxMap('')).toBeUndefined();
});

it('sets the token and turns telemetry off', async () => {
  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('keeps the logo and the attribution above the covered area', async () => {
  const map = await renderMap({ bottomInset: 100 });

  expect(map.props).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 106 },
    attributionEnabled: true,
    attributionPosition: { bottom: 106 },
  });
});

it('uses the dark style in the dark color scheme', async () => {
  expect(await renderMap({}, 'dark')).toHaveProp('styleURL', 'mapbox://styles/mapbox/dark-v11');
});

it('moves the camera to the target', async () => {
  await renderMap();

  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [13.25, 52.5], zoomLevel: 12 }),
  );
});

it('anchors a marker at its longitude and latitude', async () => {
  await renderMap({ markers: [{ key: 'pin', coordinates: BERLIN, element: <Text>Pin</Text> }] });

  expect(screen.getByTestId('marker')).toHaveProp('coordinate', [13.25, 52.5]);
});

it('reports a long-press on a copy of the world with a valid longitude', async () => {
  const onLongPress = jest.fn();

  fireEvent(await renderMap({ onLongPress }), 'longPress', { geometry: { coordinates: [373.25, 52.5] } });

  expect(onLongPress).toHaveBeenCalledWith(BERLIN);
});

it('reports the camera', async () => {
  const onCameraChange = jest.fn();

  fireEvent(await renderMap({ onCameraChange }), 'cameraChanged', {
    properties: { center: [13.25, 52.5], zoom: 9 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: BERLIN, zoom: 9 });
});

it('reports a loading error', async () => {
  const onLoadError = jest.fn();

  fireEvent(await renderMap({ onLoadError }), 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalled();
});
