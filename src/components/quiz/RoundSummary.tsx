import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';

import { EmptyState } from '@/components/ui';
import type { QuizResult } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The score of a finished round. */
export function RoundSummary({ results, onRestart }: { results: QuizResult[]; onRestart: () => void }) {
  const navigation = useAppNavigation();
  const backAction = { label: 'All categories', onPress: () => navigation.popTo('Quiz') };
  if (results.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title="No questions here yet"
        message="Try another category for now."
        action={backAction}
      />
    );
  }

  const correctCount = results.filter((result) => result.correct).length;
  const earnedXp = results.reduce((sum, result) => sum + result.xp, 0);
  return (
    <EmptyState
      icon={Trophy}
      badgeIcon={Sparkles}
      title={`${correctCount} of ${results.length} right`}
      message={
        earnedXp > 0
          ? `You earned ${earnedXp} XP in this round.`
          : 'Good practice. XP comes with a right answer on the first try.'
      }
      action={{ label: 'Play another round', onPress: onRestart }}
      secondaryAction={backAction}
    />
  );
}
