import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { DailyQuestion, LeaderboardPeriod, QuizCategory } from '@/dtos';
import { persistedQueryOptions } from '@/queries/persistence';
import { applyCacheUpdate } from '@/queries/running-fetches';
import { meQueryKey } from '@/queries/use-session-refresh';
import { showErrorToast } from '@/services/error-toast';
import {
  answerCategoryQuestion,
  answerDailyQuestion,
  getDailyQuestion,
  getLeaderboard,
  getQuizRound,
  listQuizCategories,
} from '@/services/quiz.service';

import { quizKeys } from './quiz-keys';

function invalidateScores(queryClient: QueryClient): void {
  for (const queryKey of [meQueryKey, quizKeys.categories, quizKeys.leaderboards]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Loads the categories with the member's progress. */
export function useQuizCategories() {
  return useQuery({
    queryKey: quizKeys.categories,
    queryFn: ({ signal }) => listQuizCategories(signal),
    ...persistedQueryOptions,
  });
}

/** Loads a round once: a refetch would reorder the questions while they are being answered. */
export function useQuizRound(category: QuizCategory, roundIndex: number) {
  return useQuery({
    queryKey: quizKeys.round(category, roundIndex),
    queryFn: ({ signal }) => getQuizRound(category, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Loads today's question. */
export function useDailyQuestion() {
  return useQuery({
    queryKey: quizKeys.daily,
    queryFn: ({ signal }) => getDailyQuestion(signal),
    ...persistedQueryOptions,
  });
}

/** Loads the leaderboard of a period. */
export function useLeaderboard(period: LeaderboardPeriod) {
  return useQuery({
    queryKey: quizKeys.leaderboard(period),
    queryFn: ({ signal }) => getLeaderboard(period, signal),
  });
}

/** Answers a question of a round. */
export function useAnswerCategoryQuestion() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: answerCategoryQuestion,
    onSuccess: () => invalidateScores(queryClient),
    onError: showErrorToast,
  });
}

/** Answers today's question and stores the result with it. */
export function useAnswerDailyQuestion() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: answerDailyQuestion,
    onSuccess: (result) => {
      applyCacheUpdate(queryClient, quizKeys.daily, () =>
        queryClient.setQueryData<DailyQuestion>(quizKeys.daily, (daily) => daily && { ...daily, result }),
      );
    },
    // The day may have changed, or another phone may have answered.
    onError: (error) => {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey: quizKeys.daily });
    },
    onSettled: () => invalidateScores(queryClient),
  });
}
