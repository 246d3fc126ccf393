import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';

import { MEDIA_TILE_GAP, MEDIA_TILE_SIZE } from './MediaTile';

const TILE_COUNT = 3;

/** The shape of a row of media tiles. */
export function MediaRowSkeleton() {
  return (
    <SkeletonGroup>
      <View style={{ gap: MEDIA_TILE_GAP }} className="flex-row overflow-hidden px-4 py-1.5">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} style={MEDIA_TILE_SIZE}>
            <Skeleton className="h-full rounded-card" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}
