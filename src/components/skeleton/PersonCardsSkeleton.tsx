import { View } from 'react-native';

import { Card } from '@/components/ui';

import { Skeleton, SkeletonGroup } from './Skeleton';

const CARD_COUNT = 5;

/** The placeholder for cards of a member and a button. */
export function PersonCardsSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-5/6" />
          </View>
          <Skeleton className="h-9 w-[76px] rounded-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
