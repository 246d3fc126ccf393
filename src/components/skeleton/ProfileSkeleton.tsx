import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';

import { PostGridSkeleton } from './PostGridSkeleton';

/** The shape of a profile's header and post grid. */
export function ProfileSkeleton() {
  return (
    <View className="gap-4 px-4">
      <SkeletonGroup className="flex-row items-center gap-4">
        <Skeleton className="h-20 w-20 rounded-full" />
        <View className="gap-2">
          <Skeleton className="h-5 w-40" />
          <Skeleton className="h-3 w-24" />
        </View>
      </SkeletonGroup>
      <PostGridSkeleton />
    </View>
  );
}
