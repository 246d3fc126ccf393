import { Skeleton, SkeletonGroup } from './Skeleton';

/** The placeholder for a moderation notice. */
export function NoticeSkeleton() {
  return (
    <SkeletonGroup className="gap-3 pt-1">
      <Skeleton className="h-[72px] w-[72px] self-center rounded-full" />
      <Skeleton className="h-5 w-56 self-center" />
      <Skeleton className="mb-2 h-3.5 w-28 self-center" />
      <Skeleton className="h-36 rounded-card" />
    </SkeletonGroup>
  );
}
