import Crown from 'lucide-react-native/icons/crown';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, Text } from '@/components/ui';
import type { LeaderboardEntry } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { mergeClasses } from '@/theme';
import { formatCount } from '@/utils/format';

/** The entries from left to right, so that the leader stands in the middle. */
const ENTRY_INDEXES = [1, 0, 2];
const STEP_HEIGHTS = [84, 58, 42];

/** The number of entries that the podium shows. */
export const PODIUM_SIZE = ENTRY_INDEXES.length;

function PodiumStep({ entry: { user, rank, xp } }: { entry: LeaderboardEntry }) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`Rank ${rank}, ${user.displayName}, ${xp} XP`}
      onPress={() => navigation.push('Profile', { handle: user.handle })}
      className="items-center active:opacity-70"
    >
      <Avatar name={user.displayName} url={user.avatarUrl} size={52} />
      <Text variant="smallStrong" numberOfLines={1} className="mt-1">
        {user.displayName}
      </Text>
      <Text variant="caption" color="foreground-muted">{`${formatCount(xp)} XP`}</Text>
      <View
        className={mergeClasses(
          'mt-1 items-center justify-center self-stretch rounded-t-card',
          rank === 1 ? 'bg-accent-soft' : 'bg-primary-soft',
        )}
        style={{ height: STEP_HEIGHTS[rank - 1] }}
      >
        {rank === 1 && <Icon icon={Crown} color="accent" />}
        <Text variant="heading" color={rank === 1 ? 'accent' : 'primary'}>
          {rank}
        </Text>
      </View>
    </Pressable>
  );
}

/** The first three entries of a leaderboard. */
export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  if (entries.length === 0) {
    return (
      <Text color="foreground-muted">Nobody has earned XP yet. One right answer puts you in the lead.</Text>
    );
  }
  return (
    <View className="flex-row items-end gap-2.5">
      {ENTRY_INDEXES.map((index) => (
        <View key={index} className="flex-1">
          {index < entries.length && <PodiumStep entry={entries[index]} />}
        </View>
      ))}
    </View>
  );
}
