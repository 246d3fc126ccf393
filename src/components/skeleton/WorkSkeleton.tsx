import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from './Skeleton';

/** The placeholder for cards of a thumbnail and a title. */
export function WorkListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-card bg-surface p-2.5">
          <Skeleton className="h-[76px] w-[76px] rounded-media" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-3.5 w-11/12" />
            <Skeleton className="h-3.5 w-3/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for an article or recipe. */
export function WorkSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="mt-2 h-6 w-11/12" />
      <Skeleton className="mb-3 h-6 w-3/5" />
      <Skeleton className="h-3.5" />
      <Skeleton className="h-3.5" />
      <Skeleton className="h-3.5" />
      <Skeleton className="h-3.5 w-2/3" />
    </SkeletonGroup>
  );
}

/** The placeholder for a list of cards with a wide cover. */
export function CoverCardsSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: 2 }, (_, index) => (
        <View key={index} className="overflow-hidden rounded-card bg-surface">
          <Skeleton className="h-44 rounded-none" />
          <View className="gap-2.5 p-4">
            <Skeleton className="h-5 w-3/5" />
            <Skeleton className="h-3.5" />
            <Skeleton className="h-3.5 w-2/3" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
