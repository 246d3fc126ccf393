import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { View } from 'react-native';

import { ChipRow, IconButton, SearchField, type ChipOption } from '@/components/ui';
import type { SpotType } from '@/dtos';
import { closeList, updateMapState, useMapStore } from '@/stores/map.store';

const TYPE_FILTERS: ChipOption<SpotType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'community', label: 'Spots' },
  { value: 'pharmacy', label: 'Pharmacies' },
  { value: 'shop', label: 'Shops' },
];

/** The Map tab's search field, type filters, and switch between the map and the list. */
export function MapToolbar({ isOverMap, canShowMap }: { isOverMap: boolean; canShowMap: boolean }) {
  const { searchText, typeFilter } = useMapStore();
  return (
    <View className="gap-1.5 pt-2">
      <View className="flex-row items-center gap-2 px-4">
        <SearchField
          placeholder="Search places"
          floating={isOverMap}
          value={searchText}
          onChangeText={(text) => updateMapState({ searchText: text })}
          className="flex-1"
        />
        {isOverMap && (
          <IconButton
            icon={List}
            label="Show list"
            variant="surface"
            onPress={() => updateMapState({ isListShown: true })}
          />
        )}
        {!isOverMap && canShowMap && <IconButton icon={MapIcon} label="Show map" onPress={closeList} />}
      </View>
      <ChipRow
        options={TYPE_FILTERS}
        value={typeFilter}
        onChange={(type) => updateMapState({ typeFilter: type, selectedPin: undefined })}
      />
    </View>
  );
}
