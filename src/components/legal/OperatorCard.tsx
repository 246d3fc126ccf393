import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Card, Notice, Text } from '@/components/ui';
import { useOperator } from '@/queries/legal/use-operator';

/** Names who is responsible for Sepal and how to reach them. */
export function OperatorCard() {
  const { data: operator, isError, refetch } = useOperator();

  if (operator) {
    return (
      <Card className="gap-2">
        <Text variant="bodyStrong" role="heading">
          Who runs Sepal
        </Text>
        <Text selectable>{`${operator.name}\n${operator.address}`}</Text>
        <Text selectable color="foreground-muted">
          For questions, privacy requests and child safety concerns, write to{' '}
          <Text variant="bodyStrong">{operator.email}</Text>.
        </Text>
      </Card>
    );
  }
  if (isError) {
    return (
      <Notice
        message="We couldn’t load our contact details."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton className="h-36 rounded-card" />
    </SkeletonGroup>
  );
}
