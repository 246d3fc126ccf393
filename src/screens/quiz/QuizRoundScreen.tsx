import type { StaticScreenProps } from '@react-navigation/native';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { QuestionView } from '@/components/quiz/QuestionView';
import { RoundSummary } from '@/components/quiz/RoundSummary';
import { QuizSkeleton } from '@/components/skeleton/QuizSkeleton';
import { Button, StepBar, Tag } from '@/components/ui';
import { QUIZ_CATEGORIES } from '@/constants/quiz';
import type { QuizCategory } from '@/dtos';
import { useQuizRoundState } from '@/hooks/quiz/use-quiz-round-state';

/** A round of questions from one category, then its score. */
export function QuizRoundScreen({ route }: StaticScreenProps<{ category: QuizCategory }>) {
  const { category } = route.params;
  const round = useQuizRoundState(category);
  const { question, result } = round;
  const step = round.questionIndex + 1;
  const nextLabel = step === round.query.data?.length ? 'See your score' : 'Next question';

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
      footer={result && <Button label={nextLabel} onPress={round.showNextQuestion} />}
    >
      <QueryView query={round.query} skeleton={<QuizSkeleton />}>
        {(questions) =>
          question ? (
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
          ) : (
            <RoundSummary results={round.results} onRestart={round.startNextRound} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
