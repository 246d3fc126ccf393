import { View } from 'react-native';

import { Card } from '@/components/ui';

import { Skeleton, SkeletonGroup } from './Skeleton';

const OPTION_COUNT = 4;
const CARD_COUNT = 6;
const PODIUM_STEP_CLASSES = ['h-[58px]', 'h-[84px]', 'h-[42px]'];

/** The placeholder for a question and its options. */
export function QuestionSkeleton() {
  return (
    <SkeletonGroup className="gap-2.5">
      <Skeleton className="h-6 w-11/12" />
      <Skeleton className="mb-1 h-6 w-1/2" />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Card key={index} className="h-[52px] justify-center px-4">
          <Skeleton className="h-3.5 w-2/5" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for the daily question's card and the categories. */
export function CategoriesSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-[66px] rounded-card" />
      <Skeleton className="my-0.5 h-5 w-28" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-1.5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for a podium and the ranks below it. */
export function LeaderboardSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <View className="flex-row items-end gap-2.5">
        {PODIUM_STEP_CLASSES.map((heightClass) => (
          <View key={heightClass} className="flex-1 items-center gap-3.5">
            <Skeleton className="h-[52px] w-[52px] rounded-full" />
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className={`self-stretch rounded-none rounded-t-card ${heightClass}`} />
          </View>
        ))}
      </View>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-2.5 py-3">
          <Skeleton className="h-3.5 w-5" />
          <Skeleton className="h-9 w-9 rounded-full" />
          <Skeleton className="h-3.5 w-1/3" />
          <Skeleton className="ml-auto h-3.5 w-12" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
