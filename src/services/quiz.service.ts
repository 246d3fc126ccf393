import type { LeaderboardPeriod, QuizAnswerInput, QuizCategory } from '@/dtos';

import { api } from './api';

/** Returns the categories with the member's progress. */
export async function listQuizCategories(signal?: AbortSignal) {
  return (await api.get('/quiz/categories', { signal })).items;
}

/** Returns the next questions of a category. */
export async function getQuizRound(category: QuizCategory, signal?: AbortSignal) {
  return (await api.get('/quiz/categories/{category}/round', { path: { category }, signal })).items;
}

/** Answers a question of a round. */
export function answerCategoryQuestion(body: QuizAnswerInput) {
  return api.post('/quiz/answers', { body });
}

/** Returns today's question, with its result once it is answered. */
export function getDailyQuestion(signal?: AbortSignal) {
  return api.get('/quiz/daily', { signal });
}

/** Answers today's question; the server refuses a second answer. */
export function answerDailyQuestion(body: QuizAnswerInput) {
  return api.post('/quiz/daily/answer', { body });
}

/** Returns the leaders of a period and the member's own rank. */
export function getLeaderboard(period: LeaderboardPeriod, signal?: AbortSignal) {
  return api.get('/leaderboards/{period}', { path: { period }, signal });
}
