import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { Podium, PODIUM_SIZE } from '@/components/quiz/Podium';
import { OwnRankCard, RankCard } from '@/components/quiz/RankCard';
import { LeaderboardSkeleton } from '@/components/skeleton/QuizSkeleton';
import { ChipRow, EmptyState, Notice, OfflineBanner, type ChipOption } from '@/components/ui';
import type { LeaderboardPeriod } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeaderboard } from '@/queries/quiz/use-quiz';

const PERIODS: ChipOption<LeaderboardPeriod>[] = [
  { value: 'weekly', label: 'This week' },
  { value: 'allTime', label: 'All time' },
];

/** The weekly and all-time leaders, above the member's own rank. */
export function LeaderboardScreen() {
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<LeaderboardPeriod>('weekly');
  const query = useLeaderboard(period);

  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader title="Leaderboard" />
          <ChipRow options={PERIODS} value={period} onChange={setPeriod} className="mb-2" />
        </>
      }
      footer={query.data && <OwnRankCard board={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<LeaderboardSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Trophy}
              title="The lead is open"
              message="Nobody has earned XP yet. One right answer puts you on top."
              action={{ label: 'Play the quiz', onPress: () => navigation.popTo('Quiz') }}
            />
          ) : (
            <>
              <OfflineBanner />
              <Podium entries={items} />
              {items.slice(PODIUM_SIZE).map((entry) => (
                <RankCard
                  key={entry.user.id}
                  {...entry}
                  onPress={() => navigation.push('Profile', { handle: entry.user.handle })}
                />
              ))}
              <Notice
                tone="plain"
                message="The quiz, posts and comments earn XP. Your journal never does. A week starts on Monday."
              />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
