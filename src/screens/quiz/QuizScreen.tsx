import Trophy from 'lucide-react-native/icons/trophy';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { CategoryCard } from '@/components/quiz/CategoryCard';
import { DailyQuestionCard } from '@/components/quiz/DailyQuestionCard';
import { WeeklyLeaders } from '@/components/quiz/WeeklyLeaders';
import { CategoriesSkeleton } from '@/components/skeleton/QuizSkeleton';
import { EmptyState, IconButton, OfflineBanner, SectionHeading } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuizCategories } from '@/queries/quiz/use-quiz';

/** The daily question, the categories with their progress, and this week's leaders. */
export function QuizScreen() {
  const navigation = useAppNavigation();
  const query = useQuizCategories();
  const openLeaderboard = () => navigation.push('Leaderboard');

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Quiz"
          actions={<IconButton icon={Trophy} label="Open the leaderboard" onPress={openLeaderboard} />}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CategoriesSkeleton />}>
        {(categories) =>
          categories.length === 0 ? (
            <EmptyState
              icon={Trophy}
              title="No questions yet"
              message="Until they arrive, posts and comments earn XP too."
              action={{ label: 'See the leaderboard', onPress: openLeaderboard }}
            />
          ) : (
            <>
              <OfflineBanner />
              <DailyQuestionCard />
              <SectionHeading title="Categories" />
              {categories.map((progress) => (
                <CategoryCard key={progress.category} progress={progress} />
              ))}
              <WeeklyLeaders />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
