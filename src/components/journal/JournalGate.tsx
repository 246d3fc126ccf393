import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, ScreenHeader } from '@/components/containers';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Card, ErrorState } from '@/components/ui';
import { useConsent } from '@/queries/consent/use-consents';
import { useJournalPull, useJournalState } from '@/queries/journal/use-journal';
import { isApiError } from '@/services/api-error';

import { JournalConsent } from './JournalConsent';

const SKELETON_CARD_COUNT = 4;

function JournalSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-1">
      <Skeleton className="h-9 w-4/5 rounded-full" />
      <Skeleton className="h-[46px] rounded-full" />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} className="flex-row gap-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2.5 py-1">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-3" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Renders `children` once the consent is given and the phone holds the journal; every journal screen is inside one. */
export function JournalGate({ children }: PropsWithChildren): ReactNode {
  const consent = useConsent('journal');
  const pull = useJournalPull();
  const hasLocalCopy = useJournalState((state) => state.position !== undefined);

  if (consent.data?.granted === false || isApiError(pull.error, 'consent_required')) {
    return <JournalConsent onGranted={() => pull.refetch()} />;
  }
  if (hasLocalCopy) return children;

  const failedQuery = [pull, consent].find((query) => query.isError);
  const isLoading = pull.isFetching || consent.isFetching;
  return (
    <Screen>
      <ScreenHeader title="Journal" />
      {failedQuery && !isLoading ? <ErrorState onRetry={() => failedQuery.refetch()} /> : <JournalSkeleton />}
    </Screen>
  );
}
