import type { StaticScreenProps } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { QuestionView } from '@/components/quiz/QuestionView';
import { RoundSummary } from '@/components/quiz/RoundSummary';
import { QuestionSkeleton } from '@/components/skeleton/QuizSkeleton';
import { Button, EmptyState, StepBar, Tag } from '@/components/ui';
import { QUIZ_CATEGORIES } from '@/constants/quiz';
import type { QuizCategory, QuizQuestion } from '@/dtos';
import { useQuizRoundState } from '@/hooks/quiz/use-quiz-round-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** A round of questions from one category, then its score. */
export function QuizRoundScreen({ route }: StaticScreenProps<{ category: QuizCategory }>) {
  const { category } = route.params;
  const navigation = useAppNavigation();
  const round = useQuizRoundState(category);
  const { question, result, results } = round;
  const step = round.questionIndex + 1;
  const isFinished = !question && results.length > 0;
  const nextLabel = step === round.query.data?.length ? 'See your score' : 'Next question';
  const categoriesAction = { label: 'All categories', onPress: () => navigation.popTo('Quiz') };

  function renderRound(questions: QuizQuestion[]) {
    if (isFinished) {
      return (
        <>
          <RoundSummary questions={questions} results={results} />
          <MedicalNotice />
          <Button variant="text" {...categoriesAction} />
        </>
      );
    }
    if (!question) {
      return (
        <EmptyState
          icon={Trophy}
          title="No questions here yet"
          message="Try another category for now."
          action={categoriesAction}
        />
      );
    }
    return (
      <>
        <StepBar step={step} stepCount={questions.length} className="mb-1" />
        <QuestionView
          question={question}
          result={result}
          pendingAnswer={round.pendingAnswer}
          onAnswer={round.submitAnswer}
        />
        <MedicalNotice />
      </>
    );
  }

  return (
    <ScrollScreen
      // A new key starts each question at the top.
      key={step}
      header={
        <ScreenHeader
          title={QUIZ_CATEGORIES[category].label}
          actions={
            question && <Tag tone="accent" label={question.xp > 0 ? `+${question.xp} XP` : 'Practice'} />
          }
        />
      }
      footer={
        isFinished ? (
          <Button label="Play another round" onPress={round.startNextRound} />
        ) : (
          result && <Button label={nextLabel} onPress={round.showNextQuestion} />
        )
      }
    >
      <QueryView query={round.query} skeleton={<QuestionSkeleton />}>
        {renderRound}
      </QueryView>
    </ScrollScreen>
  );
}
