import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { EmptyState } from '@/components/ui';
import type { Spot } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSpot } from '@/queries/spot/use-spots';

/** Renders `children` with the spot, or a whole screen while it is loading, failed or unavailable. */
export function SpotLoader({ spotId, children }: { spotId: string; children: (spot: Spot) => ReactNode }) {
  const navigation = useAppNavigation();
  const query = useSpot(spotId);
  if (query.data) return children(query.data);

  return (
    <ScrollScreen header={<ScreenHeader title="Spot" />}>
      <QueryView query={query} skeleton={<SpotSkeleton />}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            title="This spot isn’t available"
            message="It may have been deleted, or it isn’t shared with you."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function SpotSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-7 w-3/5" />
      <Skeleton className="h-3.5 w-2/5" />
      <Skeleton className="h-3.5" />
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}
