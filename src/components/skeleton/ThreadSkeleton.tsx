import { View } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';

import { Skeleton, SkeletonGroup } from './Skeleton';

/** The placeholder for a chat's bubbles and the message field below them. */
export function ThreadSkeleton() {
  const paddingBottom = useBottomInset();
  return (
    <View className="flex-1 justify-end" style={{ paddingBottom }}>
      <SkeletonGroup className="gap-2.5 px-4">
        <Skeleton className="h-16 w-3/4 rounded-bubble" />
        <Skeleton className="h-11 w-2/5 rounded-bubble" />
        <Skeleton className="h-11 w-1/2 self-end rounded-bubble" />
        <Skeleton className="h-11 w-3/5 rounded-bubble" />
        <Skeleton className="h-16 w-2/3 self-end rounded-bubble" />
        <View className="mt-3 flex-row gap-2.5">
          <Skeleton className="h-11 flex-1 rounded-full" />
          <Skeleton className="h-11 w-11 rounded-full" />
        </View>
      </SkeletonGroup>
    </View>
  );
}
