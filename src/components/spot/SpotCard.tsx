import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Card, Text } from '@/components/ui';
import { mergeClasses, shadows } from '@/theme';

import { SpotAccessTag, SpotFacts, SpotThumbnail, type PartialSpot } from './SpotSummary';

const CARD_CLASSES = 'flex-row items-center gap-2.5 p-2.5';
const THUMBNAIL_CLASSES = 'h-14 w-14 min-[360px]:h-[72px] min-[360px]:w-[72px]';
const SKELETON_CARD_COUNT = 4;

interface SpotCardProps {
  spot: PartialSpot;
  /** Raises the card, for use over a map. */
  isFloating?: boolean;
  onPress: () => void;
}

/** A spot in the list, or as the preview on the map. */
export function SpotCard({ spot, isFloating, onPress }: SpotCardProps) {
  return (
    <Card
      onPress={onPress}
      className={mergeClasses(CARD_CLASSES, isFloating && 'border border-border')}
      style={isFloating && shadows.floating}
    >
      <SpotThumbnail spot={spot} className={THUMBNAIL_CLASSES} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {spot.name}
        </Text>
        <SpotFacts spot={spot} />
        <SpotAccessTag spot={spot} />
      </View>
    </Card>
  );
}

/** The placeholder for a list of `SpotCard`s. */
export function SpotCardsSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} className={CARD_CLASSES}>
          <Skeleton className={`${THUMBNAIL_CLASSES} rounded-media`} />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
