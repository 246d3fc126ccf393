import type { MapMarker } from '@/adapters/map';
import { MAP_ZOOM } from '@/constants/map';
import type { MapCluster, MapMarkers, MapPin } from '@/dtos';
import { updateMapState } from '@/stores/map.store';
import type { Coordinates } from '@/utils/spot/geo';
import {
  buildMarkerRequest,
  getClusterCamera,
  getViewportBounds,
  isInsideBounds,
  type MapViewport,
} from '@/utils/spot/map-camera';

import { ClusterMarker, PinMarker, PositionMarker } from './markers';

// Each marker is a native view, so only those within this many px of the screen are drawn.
const MARKER_MARGIN = 96;

interface MarkerSources extends Partial<MapMarkers> {
  viewport: MapViewport;
  selectedPin?: MapPin | null;
  memberPosition?: Coordinates;
}

function expandCluster(cluster: MapCluster, viewport: MapViewport) {
  const canSplit = buildMarkerRequest(viewport).zoom < MAP_ZOOM.maxClustering;
  if (canSplit)
    updateMapState({ target: getClusterCamera(cluster.bounds, viewport), selectedPin: undefined });
  else updateMapState({ isListShown: true, listOrigin: cluster });
}

/** Returns the markers near the viewport. The selected pin is drawn last, even where it is part of a cluster. */
export function buildMarkers(sources: MarkerSources): MapMarker[] {
  const { pins = [], clusters = [], viewport, selectedPin, memberPosition } = sources;
  const buildPinMarker = (pin: MapPin, isSelected: boolean) => ({
    key: `${pin.id}:${isSelected}`,
    coordinates: pin,
    element: (
      <PinMarker
        pin={pin}
        isSelected={isSelected}
        onPress={() => updateMapState({ selectedPin: isSelected ? undefined : pin })}
      />
    ),
  });
  const buildClusterMarker = (cluster: MapCluster) => ({
    key: `${cluster.lat}:${cluster.lon}`,
    coordinates: cluster,
    element: <ClusterMarker spotCount={cluster.spotCount} onPress={() => expandCluster(cluster, viewport)} />,
  });

  const bounds = getViewportBounds(viewport, MARKER_MARGIN);
  return [
    ...(memberPosition ? [{ key: 'member', coordinates: memberPosition, element: <PositionMarker /> }] : []),
    ...clusters.map(buildClusterMarker),
    ...pins.filter((pin) => pin.id !== selectedPin?.id).map((pin) => buildPinMarker(pin, false)),
    ...(selectedPin ? [buildPinMarker(selectedPin, true)] : []),
  ].filter((marker) => isInsideBounds(marker.coordinates, bounds));
}
