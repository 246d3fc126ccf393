import { Avatar, Card, Notice, Text } from '@/components/ui';
import type { Leaderboard, UserSummary } from '@/dtos';
import { useMe } from '@/stores/session.store';
import { mergeClasses } from '@/theme';
import { formatCount } from '@/utils/format';

interface RankCardProps {
  rank: number;
  xp: number;
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl'>;
  onPress?: () => void;
}

/** One row of a leaderboard, outlined if it is the signed-in member's. */
export function RankCard({ rank, xp, user, onPress }: RankCardProps) {
  const me = useMe();
  const isOwn = user.id === me.id;
  const ownLabel = me.hiddenFromLeaderboard ? 'You (hidden)' : 'You';

  return (
    <Card
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center gap-2.5 border-2 border-surface px-3 py-2.5',
        isOwn && 'border-primary',
      )}
    >
      <Text variant="bodyStrong" className="min-w-5 text-center">
        {formatCount(rank)}
      </Text>
      <Avatar name={user.displayName} url={user.avatarUrl} size={36} />
      <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
        {isOwn ? ownLabel : user.displayName}
      </Text>
      <Text variant="bodyStrong" color="primary">{`${formatCount(xp)} XP`}</Text>
    </Card>
  );
}

/** The member's own rank, or why the account has none. */
export function OwnRankCard({ board }: { board: Leaderboard }) {
  const me = useMe();
  if (board.ownRank === undefined) return <Notice message="Brands and staff aren’t ranked." />;
  return <RankCard rank={board.ownRank} xp={board.ownXp} user={me} />;
}
