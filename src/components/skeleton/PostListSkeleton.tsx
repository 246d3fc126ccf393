import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';

/** The shape of `cardCount` post cards. */
export function PostListSkeleton({ cardCount = 2 }: { cardCount?: number }) {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} className="gap-3 rounded-card bg-surface p-3.5">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="gap-2">
              <Skeleton className="h-3.5 w-32" />
              <Skeleton className="h-3 w-16" />
            </View>
          </View>
          <Skeleton className="aspect-square w-full rounded-media" />
          <Skeleton className="h-5 w-28" />
          <Skeleton className="h-3.5 w-4/5" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
