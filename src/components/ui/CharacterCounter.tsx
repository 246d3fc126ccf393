import { formatCount } from '@/utils/format';

import { Text } from './Text';

/** Shows "42 / 2,200", in the danger color once `count` exceeds `limit`. */
export function CharacterCounter({ count, limit }: { count: number; limit: number }) {
  return (
    <Text
      variant="caption"
      color={count > limit ? 'danger' : 'foreground-muted'}
      className="text-right"
    >{`${formatCount(count)} / ${formatCount(limit)}`}</Text>
  );
}
