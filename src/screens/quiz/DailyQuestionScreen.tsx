import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { QuestionView } from '@/components/quiz/QuestionView';
import { WeeklyLeaders } from '@/components/quiz/WeeklyLeaders';
import { QuestionSkeleton } from '@/components/skeleton/QuizSkeleton';
import { Button, OfflineBanner, Tag } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAnswerDailyQuestion, useDailyQuestion } from '@/queries/quiz/use-quiz';

const NO_QUESTION = {
  title: 'No question today',
  message: 'Our editors are writing new ones. Check back soon.',
};

/** Today's question, its result and this week's leaders. */
export function DailyQuestionScreen() {
  const navigation = useAppNavigation();
  const query = useDailyQuestion();
  const answer = useAnswerDailyQuestion();
  const daily = query.data;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Daily question"
          actions={
            daily && <Tag tone="accent" label={daily.result ? 'Answered' : `+${daily.question.xp} XP`} />
          }
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<QuestionSkeleton />} notFound={NO_QUESTION}>
        {({ question, result }) => (
          <>
            <OfflineBanner />
            <QuestionView
              question={question}
              result={result}
              pendingAnswer={answer.isPending ? answer.variables : undefined}
              onAnswer={answer.mutate}
            />
            <WeeklyLeaders />
            {result && (
              <Button variant="soft" label="More questions" onPress={() => navigation.popTo('Quiz')} />
            )}
            <MedicalNotice />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
