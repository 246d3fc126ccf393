import { useState } from 'react';

import type { QuizAnswerInput, QuizCategory, QuizResult } from '@/dtos';
import { useAnswerCategoryQuestion, useQuizRound } from '@/queries/quiz/use-quiz';

/** Steps through the rounds of a category. After the last question of a round, `question` is undefined. */
export function useQuizRoundState(category: QuizCategory) {
  const [roundIndex, setRoundIndex] = useState(0);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [results, setResults] = useState<QuizResult[]>([]);
  const query = useQuizRound(category, roundIndex);
  const answer = useAnswerCategoryQuestion();

  return {
    query,
    results,
    questionIndex,
    question: query.data?.at(questionIndex),
    result: results.at(questionIndex),
    pendingAnswer: answer.isPending ? answer.variables : undefined,
    submitAnswer: (input: QuizAnswerInput) =>
      answer.mutate(input, { onSuccess: (result) => setResults([...results, result]) }),
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
    startNextRound: () => {
      setRoundIndex(roundIndex + 1);
      setQuestionIndex(0);
      setResults([]);
    },
  };
}
