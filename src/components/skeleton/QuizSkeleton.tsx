import { Skeleton, SkeletonGroup } from './Skeleton';

const ROW_COUNT = 4;

/** The placeholder for a heading above a few cards, such as a question and its options. */
export function QuizSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-6 w-11/12" />
      <Skeleton className="mb-1 h-6 w-1/2" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-[52px] rounded-card" />
      ))}
    </SkeletonGroup>
  );
}
