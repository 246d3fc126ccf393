import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { PositionPicker } from '@/components/map/PositionPicker';
import { SpotForm } from '@/components/spot/SpotForm';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMapStore } from '@/stores/map.store';
import { parseCoordinates, type Coordinates } from '@/utils/spot/geo';
import { getCountryCamera } from '@/utils/spot/map-camera';

/** Adds a spot at the given coordinates, or asks for its position first. */
export function NewSpotScreen({ route: { params } }: StaticScreenProps<Coordinates | undefined>) {
  const navigation = useAppNavigation();
  const windowSize = useWindowDimensions();
  const camera = useMapStore((state) => state.camera) ?? getCountryCamera(windowSize);
  // A deep link can put any text into the params.
  const [position, setPosition] = useState(params && parseCoordinates(`${params.lat} ${params.lon}`));

  if (position) return <SpotForm initialPosition={position} />;
  return <PositionPicker initialCamera={camera} onPick={setPosition} onCancel={navigation.goBack} />;
}
