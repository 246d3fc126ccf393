import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';

const INDEXES = [0, 1, 2];

/** The shape of three rows of post thumbnails. */
export function PostGridSkeleton() {
  return (
    <SkeletonGroup className="gap-[3px]">
      {INDEXES.map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-[3px]">
          {INDEXES.map((columnIndex) => (
            <Skeleton key={columnIndex} className="aspect-square flex-1 rounded-lg" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
