import { View } from 'react-native';

import { Card } from '@/components/ui';

import { Skeleton, SkeletonGroup } from './Skeleton';

const TILE_COUNT = 7;

/** The placeholder for a heading and its notification tiles. */
export function NotificationListSkeleton() {
  return (
    <SkeletonGroup className="gap-2.5">
      <Skeleton className="mb-1 mt-2 h-4 w-14" />
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3.5 p-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-2.5 w-1/4" />
          </View>
          <Skeleton className="h-11 w-11 rounded-media" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
