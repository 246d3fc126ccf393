import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MAP_ZOOM } from '@/constants/map';
import { layout, useThemeScheme } from '@/theme';
import type { Coordinates } from '@/utils/spot/geo';
import type { MapCamera } from '@/utils/spot/map-camera';

import type { MapViewProps } from './map';
import { reportError } from './report-error';

const STYLE_URLS = { light: 'mapbox://styles/mapbox/light-v11', dark: 'mapbox://styles/mapbox/dark-v11' };
const MOVE_DURATION_MS = 600;
const LOGO_WIDTH = 88;

function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

function convertFromPosition([lon, lat]: Position): Coordinates {
  // Mapbox repeats the world, so a longitude can lie beyond 180 degrees.
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

function buildCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: convertToPosition(center), zoomLevel: zoom };
}

function MapboxMap(props: MapViewProps) {
  const { target, markers = [], isStatic, bottomInset = 0, onCameraChange, onLongPress } = props;
  const cameraRef = useRef<Camera>(null);
  const colorScheme = useThemeScheme();
  const animationDuration = useReducedMotion() || isStatic ? 0 : MOVE_DURATION_MS;
  const ornamentBottom = bottomInset + layout.gap / 2;

  useEffect(() => {
    cameraRef.current?.setCamera({ ...buildCameraStop(target), animationMode: 'flyTo', animationDuration });
  }, [target, animationDuration]);

  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom: ornamentBottom, left: layout.screenPadding }}
      attributionEnabled
      attributionPosition={{ bottom: ornamentBottom, left: layout.screenPadding + LOGO_WIDTH }}
      onCameraChanged={({ properties: { center, zoom } }) =>
        onCameraChange?.({ center: convertFromPosition(center), zoom })
      }
      onPress={() => props.onPress?.()}
      onLongPress={({ geometry }) => onLongPress?.(convertFromPosition(geometry.coordinates))}
      onDidFinishLoadingMap={props.onLoad}
      onMapLoadingError={props.onLoadError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={buildCameraStop(target)}
        minZoomLevel={MAP_ZOOM.min}
        maxZoomLevel={MAP_ZOOM.max}
      />
      {markers.map(({ key, coordinates, element }) => (
        <MarkerView key={key} coordinate={convertToPosition(coordinates)} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Sets Mapbox up with telemetry off and returns its view, or undefined without an access token. */
export function createMapboxMap(accessToken: string | undefined) {
  if (!accessToken) return undefined;
  // On Android, the telemetry call needs the token.
  setAccessToken(accessToken)
    .then(() => setTelemetryEnabled(false))
    .catch(reportError);
  return MapboxMap;
}
