import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { QueryView } from '@/components/containers';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Icon, Text } from '@/components/ui';
import { INTEREST_IMAGES } from '@/constants/interest-images';
import type { Interest } from '@/dtos';
import { useInterests } from '@/queries/profile/use-interests';
import { useThemeColors } from '@/theme';
import { toggleItem } from '@/utils/toggle-item';

const GRID_CLASSES = '-m-[5px] flex-row flex-wrap';
const CELL_CLASSES = 'w-1/2 p-[5px]';

interface InterestGridProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Loads the interests and shows them as picture tiles to select from. */
export function InterestGrid({ selectedIds, onChange }: InterestGridProps) {
  const interestsQuery = useInterests();

  return (
    <QueryView query={interestsQuery} skeleton={<InterestGridSkeleton />}>
      {(interests) => (
        <View className={GRID_CLASSES}>
          {interests.map((interest) => (
            <View key={interest.id} className={CELL_CLASSES}>
              <InterestTile
                interest={interest}
                isSelected={selectedIds.includes(interest.id)}
                onPress={() => onChange(toggleItem(selectedIds, interest.id))}
              />
            </View>
          ))}
        </View>
      )}
    </QueryView>
  );
}

interface InterestTileProps {
  interest: Interest;
  isSelected: boolean;
  onPress: () => void;
}

function InterestTile({ interest, isSelected, onPress }: InterestTileProps) {
  const { scrim } = useThemeColors();

  return (
    <Pressable
      role="checkbox"
      aria-label={interest.name}
      aria-checked={isSelected}
      onPress={onPress}
      className="aspect-[3/2] justify-end overflow-hidden rounded-card bg-primary-soft active:opacity-80"
    >
      <Image source={INTEREST_IMAGES[interest.id]} accessibilityLabel="" className="absolute inset-0" />
      <LinearGradient colors={[`${scrim}00`, `${scrim}CC`]} className="px-3.5 pb-3 pt-9">
        <Text variant="bodyStrong" color="on-picture" numberOfLines={1}>
          {interest.name}
        </Text>
      </LinearGradient>
      {isSelected && (
        <View className="absolute inset-0 items-end rounded-card border-[3px] border-primary p-1.5">
          <View className="size-7 items-center justify-center rounded-full border-2 border-on-primary bg-primary">
            <Icon icon={Check} size={16} color="on-primary" />
          </View>
        </View>
      )}
    </Pressable>
  );
}

function InterestGridSkeleton() {
  return (
    <SkeletonGroup>
      <View className={GRID_CLASSES}>
        {Object.keys(INTEREST_IMAGES).map((id) => (
          <View key={id} className={CELL_CLASSES}>
            <Skeleton className="aspect-[3/2] rounded-card" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}
