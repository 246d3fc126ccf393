import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Card, IconBadge, ProgressBar, Text } from '@/components/ui';
import { QUIZ_CATEGORIES } from '@/constants/quiz';
import type { QuizProgress } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** A category with the member's progress; it starts a round. */
export function CategoryCard({ progress }: { progress: QuizProgress }) {
  const navigation = useAppNavigation();
  const { category, solvedCount, questionCount } = progress;
  const { label, icon } = QUIZ_CATEGORIES[category];
  const isComplete = solvedCount === questionCount;
  const summary = `${solvedCount} of ${questionCount} solved`;

  return (
    <Card
      aria-label={`${label}, ${summary}`}
      onPress={() => navigation.push('QuizRound', { category })}
      className="flex-row items-center gap-3"
    >
      <IconBadge icon={isComplete ? Check : icon} tone={isComplete ? 'primary' : 'accent'} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="small" color="foreground-muted">
            {summary}
          </Text>
        </View>
        <ProgressBar progress={solvedCount / questionCount} label={summary} />
      </View>
    </Card>
  );
}
