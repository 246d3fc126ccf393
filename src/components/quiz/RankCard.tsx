import { Avatar, Card, Notice, Text } from '@/components/ui';
import type { Leaderboard, UserSummary } from '@/dtos';
import { useMe } from '@/stores/session.store';
import { formatCount } from '@/utils/format';

interface RankCardProps {
  rank: number;
  xp: number;
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  /** Replaces the member's name. */
  label?: string;
  onPress?: () => void;
}

/** One row of a leaderboard. */
export function RankCard({ rank, xp, user, label = user.displayName, onPress }: RankCardProps) {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-2.5 py-3">
      <Text variant="bodyStrong" className="min-w-5 text-center">
        {formatCount(rank)}
      </Text>
      <Avatar name={user.displayName} url={user.avatarUrl} size={36} />
      <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
        {label}
      </Text>
      <Text variant="bodyStrong" color="primary">{`${formatCount(xp)} XP`}</Text>
    </Card>
  );
}

/** The member's own rank, or why the account has none. */
export function OwnRankCard({ board }: { board: Leaderboard }) {
  const me = useMe();
  if (board.ownRank === undefined) return <Notice message="Brands and staff aren’t ranked." />;
  const label = me.hiddenFromLeaderboard ? 'You (hidden)' : 'You';
  return <RankCard rank={board.ownRank} xp={board.ownXp} user={me} label={label} />;
}
