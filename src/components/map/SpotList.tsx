import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { PagedList } from '@/components/containers';
import { SpotCard, SpotCardsSkeleton } from '@/components/spot/SpotCard';
import { EmptyState, Text } from '@/components/ui';
import type { Spot } from '@/dtos';
import { useSpotSearch } from '@/hooks/spot/use-spot-search';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { centerOnMember, updateMapState, useMapStore } from '@/stores/map.store';

import { LocateButton } from './LocateButton';

/** The spots that match the Map tab's search and filter, nearest first. It needs no map. */
export function SpotList({ onSelect }: { onSelect: (spot: Spot) => void }) {
  const navigation = useAppNavigation();
  const { searchText, typeFilter, memberPosition, listOrigin } = useMapStore();
  const { query, spots, phrase } = useSpotSearch(searchText, typeFilter);
  const browseTitle = memberPosition && !listOrigin ? 'Near you' : 'Places';
  const emptyAction = typeFilter
    ? { label: 'Show all kinds', onPress: () => updateMapState({ typeFilter: undefined }) }
    : { label: 'Add a spot', icon: MapPinPlus, onPress: () => navigation.navigate('NewSpot') };

  return (
    <PagedList
      query={query}
      items={spots}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <SpotCard spot={item} onPress={() => onSelect(item)} />}
      skeleton={<SpotCardsSkeleton />}
      header={
        <View className="flex-row items-center gap-3 pb-2">
          <Text role="heading" variant="heading" className="flex-1">
            {phrase ? 'Results' : browseTitle}
          </Text>
          <LocateButton variant="muted" onLocate={centerOnMember} />
        </View>
      }
      empty={
        <EmptyState
          icon={phrase ? SearchX : MapPin}
          title={phrase ? 'No places found' : 'No places yet'}
          message={
            phrase ? 'Try a name, a city or a street.' : 'Places appear here as soon as someone adds them.'
          }
          action={emptyAction}
        />
      }
    />
  );
}
