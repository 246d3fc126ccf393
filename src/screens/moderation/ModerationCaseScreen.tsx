import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { CaseView } from '@/components/moderation/CaseView';
import { DecisionSheet } from '@/components/moderation/DecisionSheet';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Button } from '@/components/ui';
import { useCase } from '@/queries/moderation/use-cases';
import { getTargetNoun } from '@/utils/moderation/moderation-text';

const skeleton = (
  <SkeletonGroup className="gap-3">
    <Skeleton className="h-6 w-40 rounded-full" />
    <Skeleton className="h-64 rounded-card" />
    <Skeleton className="h-28 rounded-card" />
  </SkeletonGroup>
);

/** One case, and the way to decide it. */
export function ModerationCaseScreen({ route }: StaticScreenProps<{ caseId: string }>) {
  const query = useCase(route.params.caseId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const detail = query.data;
  const isOpen = detail?.case.status === 'open';
  const decisionButton = (
    <Button
      label={isOpen ? 'Decide' : 'Change decision'}
      variant={isOpen ? 'primary' : 'outline'}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={detail && `Review ${getTargetNoun(detail.case.target.kind)}`} />}
      footer={detail?.availableActions.length ? decisionButton : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(loaded) => <CaseView detail={loaded} />}
      </QueryView>
      {detail && (
        <DecisionSheet detail={detail} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
      )}
    </ScrollScreen>
  );
}
