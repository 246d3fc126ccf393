import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from './Skeleton';

/** The placeholder for a chat's bubbles, which start at the bottom. */
export function ThreadSkeleton() {
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-2.5 p-4">
        <Skeleton className="h-16 w-3/4 rounded-bubble" />
        <Skeleton className="h-11 w-2/5 rounded-bubble" />
        <Skeleton className="h-11 w-1/2 self-end rounded-bubble" />
        <Skeleton className="h-11 w-3/5 rounded-bubble" />
        <Skeleton className="h-16 w-2/3 self-end rounded-bubble" />
      </SkeletonGroup>
    </View>
  );
}
