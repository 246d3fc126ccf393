import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { Card, Icon, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDailyQuestion } from '@/queries/quiz/use-quiz';

/** The teaser that opens today's question. It is absent while there is none to show. */
export function DailyQuestionCard() {
  const navigation = useAppNavigation();
  const { data: daily, isPending } = useDailyQuestion();
  if (isPending) return <Skeleton className="h-[66px] rounded-card" />;
  if (!daily) return null;

  return (
    <Card onPress={() => navigation.push('DailyQuestion')} className="flex-row items-center gap-3 bg-primary">
      <View className="flex-1">
        <Text variant="caption" color="on-primary">
          {`Daily question · ${daily.result ? 'Answered' : `+${daily.question.xp} XP`}`}
        </Text>
        <Text variant="bodyStrong" color="on-primary" numberOfLines={3}>
          {daily.question.text}
        </Text>
      </View>
      <Icon icon={ArrowRight} color="on-primary" />
    </Card>
  );
}
