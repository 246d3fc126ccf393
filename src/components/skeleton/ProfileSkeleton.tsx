import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';

import { PostGridSkeleton } from './PostGridSkeleton';

/** The shape of a profile's header and post grid. */
export function ProfileSkeleton() {
  return (
    <View className="gap-4 px-4 pt-7">
      <SkeletonGroup className="gap-3">
        <View className="flex-row items-end gap-6">
          <Skeleton className="size-[88px] rounded-full" />
          <Skeleton className="h-10 flex-1" />
        </View>
        <Skeleton className="h-5 w-40" />
        <Skeleton className="h-3 w-24" />
        <Skeleton className="h-3.5 w-4/5" />
        <Skeleton className="mt-2 h-9 rounded-full" />
      </SkeletonGroup>
      <PostGridSkeleton />
    </View>
  );
}
