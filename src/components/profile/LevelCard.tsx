import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';

import { Card, IconBadge, ProgressBar, Text } from '@/components/ui';
import { useMe } from '@/stores/session.store';
import { formatCount } from '@/utils/format';
import { calculateLevelProgress } from '@/utils/people/level';

/** The signed-in member's level and progress to the next one. */
export function LevelCard() {
  const { xp, level } = useMe();
  const { nextLevelXp, progress } = calculateLevelProgress({ xp, level });

  return (
    <Card className="flex-row items-center gap-2.5">
      <IconBadge icon={Sprout} tone="accent" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="smallStrong">Level {level}</Text>
          <Text variant="small" color="foreground-muted">
            {formatCount(xp)} / {formatCount(nextLevelXp)} XP
          </Text>
        </View>
        <ProgressBar progress={progress} label={`Progress to level ${level + 1}`} />
      </View>
    </Card>
  );
}
