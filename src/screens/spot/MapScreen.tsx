import { useIsFocused } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Keyboard, View } from 'react-native';

import { Screen } from '@/components/containers';
import { MapToolbar } from '@/components/map/MapToolbar';
import { SpotList } from '@/components/map/SpotList';
import { SpotMap } from '@/components/map/SpotMap';
import { Notice } from '@/components/ui';
import type { Spot } from '@/dtos';
import { useBackHandler } from '@/hooks/navigation/use-back-handler';
import { useMapStatus } from '@/hooks/spot/use-map-status';
import { useSpotRefresh } from '@/hooks/spot/use-spot-refresh';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { closeList, showSpotOnMap, useMapStore } from '@/stores/map.store';

/** The Map tab: the map, or a list while the member searches or browses, or when there is no map. */
export function MapScreen() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { searchText, isListShown } = useMapStore();
  const { isAvailable, hasFailed, attemptCount, retryLoad, loadProps } = useMapStatus();
  const prefersMap = isAvailable && !isListShown;
  const showsMap = prefersMap && searchText.trim() === '';
  useSpotRefresh();
  useBackHandler(isFocused && isAvailable && !showsMap, closeList);

  function selectSpot(spot: Spot) {
    Keyboard.dismiss();
    if (prefersMap) showSpotOnMap(spot);
    else navigation.navigate('Spot', { spotId: spot.id });
  }

  return (
    <Screen>
      {/* The map stays mounted behind the list, so that it keeps its position and its tiles. */}
      <View aria-hidden={!showsMap} collapsable={false} className="absolute inset-0">
        <SpotMap key={attemptCount} {...loadProps} />
      </View>
      {!showsMap && <View className="absolute inset-0 bg-background" />}
      <MapToolbar isOverMap={showsMap} canShowMap={isAvailable} />
      {hasFailed && (
        <Notice
          tone="accent"
          icon={MapPinOff}
          message="The map couldn’t load."
          action={{ label: 'Try again', onPress: retryLoad }}
          className="mx-4 my-1.5"
        />
      )}
      {!showsMap && <SpotList onSelect={selectSpot} />}
    </Screen>
  );
}
