import { View } from 'react-native';

import { SectionHeading } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLeaderboard } from '@/queries/quiz/use-quiz';

import { Podium } from './Podium';
import { OwnRankCard } from './RankCard';

/** This week's podium and the own rank, once they have loaded. */
export function WeeklyLeaders() {
  const navigation = useAppNavigation();
  const { data: board } = useLeaderboard('weekly');
  if (!board) return null;

  return (
    <View className="gap-2.5">
      <SectionHeading
        title="This week"
        action={{ label: 'Leaderboard', onPress: () => navigation.push('Leaderboard') }}
      />
      <Podium entries={board.items} />
      <OwnRankCard board={board} />
    </View>
  );
}
