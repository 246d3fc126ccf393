import { getAdapters } from '@/adapters';
import type { MapViewProps } from '@/adapters/map';

/** The map view that the entry point handed in; renders nothing in a build without one. */
export function BaseMap(props: MapViewProps) {
  const { MapView } = getAdapters();
  return MapView ? <MapView {...props} /> : null;
}
