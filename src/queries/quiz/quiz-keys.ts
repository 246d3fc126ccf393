import type { LeaderboardPeriod, QuizCategory } from '@/dtos';

/** The query keys of the quiz. */
export const quizKeys = {
  categories: ['quiz', 'categories'],
  daily: ['quiz', 'daily'],
  round: (category: QuizCategory, roundIndex: number) => ['quiz', 'round', category, roundIndex],
  leaderboards: ['quiz', 'leaderboard'],
  leaderboard: (period: LeaderboardPeriod) => ['quiz', 'leaderboard', period],
};
