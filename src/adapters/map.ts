import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@/utils/spot/geo';
import type { MapCamera } from '@/utils/spot/map-camera';

/** A view that is centered on its coordinates. */
export interface MapMarker {
  key: string;
  coordinates: Coordinates;
  element: ReactElement;
}

export interface MapViewProps {
  /** The map opens here, and moves here again whenever it receives a new object. */
  target: MapCamera;
  markers?: MapMarker[];
  /** Ignores panning and zooming. */
  isStatic?: boolean;
  /** The height in px that other views cover at the bottom; the attribution stays above it. */
  bottomInset?: number;
  /** Called on every frame of a movement. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: () => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onLoad?: () => void;
  /** Can repeat, and can come before or after `onLoad`. */
  onLoadError?: () => void;
}

/** A flat, north-up map that fills its parent and follows the color scheme. */
export type MapView = ComponentType<MapViewProps>;
