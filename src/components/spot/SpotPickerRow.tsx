import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { QueryView } from '@/components/containers';
import { RowSkeleton } from '@/components/skeleton';
import { Button, EmptyState, ListRow, SearchField, Sheet, Text } from '@/components/ui';
import type { Spot } from '@/dtos';
import { useSpotSearch } from '@/hooks/spot/use-spot-search';
import type { SpotLabel } from '@/utils/spot/spot';

import { SpotAccessTag, SpotFacts, SpotThumbnail } from './SpotSummary';

interface SpotPickerRowProps {
  /** The name of the post's spot, if it has one. */
  spotName: string | undefined;
  onChange: (spot: SpotLabel | undefined) => void;
}

/** A row that shows a post's spot and opens a sheet to choose or remove it. */
export function SpotPickerRow({ spotName, onChange }: SpotPickerRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectSpot(spot?: Spot) {
    onChange(spot && { id: spot.id, name: spot.name });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={MapPin}
        title="Spot"
        value={spotName ?? 'None'}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Choose a spot"
        trailing={
          spotName !== undefined && (
            <Button label="Remove" variant="text" compact onPress={() => selectSpot()} />
          )
        }
      >
        <SpotOptions onSelect={selectSpot} />
      </Sheet>
    </>
  );
}

function SpotOptions({ onSelect }: { onSelect: (spot: Spot) => void }) {
  const [searchText, setSearchText] = useState('');
  const { query, spots } = useSpotSearch(searchText);

  return (
    <View className="min-h-[420px] gap-3">
      <SearchField placeholder="Search places" value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} skeleton={<RowSkeleton />}>
        {() =>
          spots.length === 0 ? (
            <EmptyState
              icon={SearchX}
              title="No places found"
              message="Try a name or a city, or add your spot from the plus menu."
            />
          ) : (
            spots.map((spot) => <SpotOption key={spot.id} spot={spot} onPress={() => onSelect(spot)} />)
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="soft"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

function SpotOption({ spot, onPress }: { spot: Spot; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} className="flex-row items-center gap-2.5 active:opacity-70">
      <SpotThumbnail spot={spot} className="h-14 w-14" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {spot.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <SpotFacts spot={spot} />
          <SpotAccessTag spot={spot} />
        </View>
      </View>
    </Pressable>
  );
}
