import type { Role } from '@/dtos';

/** The roles that may write articles and recipes. */
export const WRITER_ROLES: Role[] = ['author', 'moderator'];

/** The server's limits for a work. Lengths are in characters. */
export const WORK_LIMITS = {
  titleLength: 120,
  summaryLength: 300,
  stepLength: 600,
  sourceCount: 30,
  ingredientCount: 50,
  stepCount: 40,
  totalMinutes: 10_080,
  servings: 100,
  timerSeconds: 86_400,
};
