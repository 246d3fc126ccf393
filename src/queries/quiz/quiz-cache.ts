import type { QueryClient } from '@tanstack/react-query';

import type { Leaderboard } from '@/dtos';

import { quizKeys } from './quiz-keys';

/** Removes the entry of `userId` from every cached leaderboard. */
export function removeCachedLeaderboardEntry(queryClient: QueryClient, userId: string): void {
  queryClient.setQueriesData<Leaderboard>(
    { queryKey: quizKeys.leaderboards },
    (board) => board && { ...board, items: board.items.filter(({ user }) => user.id !== userId) },
  );
}
