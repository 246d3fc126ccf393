import { impactAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { SpotCard } from '@/components/spot/SpotCard';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMapMarkers, useSpot } from '@/queries/spot/use-spots';
import { centerOnMember, updateMapState, useMapStore } from '@/stores/map.store';
import { layout } from '@/theme';
import type { Coordinates } from '@/utils/spot/geo';
import { getCountryCamera, type MapCamera } from '@/utils/spot/map-camera';

import { BaseMap } from './BaseMap';
import { buildMarkers } from './build-markers';
import { LocateButton } from './LocateButton';
import { MarkerStatus } from './MarkerStatus';

const CAMERA_DEBOUNCE_MS = 120;

function clearSelection() {
  Keyboard.dismiss();
  updateMapState({ selectedPin: undefined });
}

/** The Map tab's map, with its markers, the locate button and the preview of the selected spot. */
export function SpotMap(loadProps: Pick<MapViewProps, 'onLoad' | 'onLoadError'>) {
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const [countryCamera] = useState(() => getCountryCamera({ width, height }));
  const { target = countryCamera, camera = target, typeFilter, selectedPin, memberPosition } = useMapStore();
  const viewport = { ...camera, width, height };
  const isOnline = useIsOnline();
  const markerQuery = useMapMarkers(viewport, typeFilter, isOnline);
  const { data: selectedSpot = selectedPin } = useSpot(selectedPin?.id);
  const tabBarTop = useBottomInset() + layout.tabBarHeight;
  const [panelHeight, setPanelHeight] = useState(0);
  const cameraTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(cameraTimer.current), []);

  function storeCameraAtRest(nextCamera: MapCamera) {
    clearTimeout(cameraTimer.current);
    cameraTimer.current = setTimeout(() => updateMapState({ camera: nextCamera }), CAMERA_DEBOUNCE_MS);
  }

  function addSpot(position: Coordinates) {
    void impactAsync();
    navigation.navigate('NewSpot', position);
  }

  return (
    <View className="flex-1">
      <BaseMap
        {...loadProps}
        target={target}
        markers={buildMarkers({ ...markerQuery.data, viewport, selectedPin: selectedSpot, memberPosition })}
        bottomInset={tabBarTop + panelHeight}
        onCameraChange={storeCameraAtRest}
        onPress={clearSelection}
        onLongPress={addSpot}
      />
      <View
        className="absolute right-[25px]"
        style={{ bottom: tabBarTop + layout.plusButtonSize + 2 * layout.gap }}
      >
        <LocateButton onLocate={centerOnMember} />
      </View>
      <View
        className="absolute left-4 right-[86px] max-w-[420px] pb-3"
        style={{ bottom: tabBarTop }}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        {selectedSpot ? (
          <SpotCard
            spot={selectedSpot}
            isFloating
            onPress={() => navigation.navigate('Spot', { spotId: selectedSpot.id })}
          />
        ) : (
          <MarkerStatus query={markerQuery} />
        )}
      </View>
    </View>
  );
}
