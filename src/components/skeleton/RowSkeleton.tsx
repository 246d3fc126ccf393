import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Skeleton, SkeletonGroup } from './Skeleton';

/** The placeholder for rows of an avatar and two lines. */
export function RowSkeleton({ rowCount = 6, className }: { rowCount?: number; className?: string }) {
  return (
    <SkeletonGroup className={mergeClasses('gap-3', className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-2.5">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
