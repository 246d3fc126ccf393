import { Pressable } from 'react-native';

import { Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

// Grows the 18 px line to a 44 px target, mostly downwards, as the author's name is above it.
const HIT_SLOP = { top: 6, bottom: 20, right: 12 };

/** The spot in a post's header, which opens its page; renders nothing for a post without one. */
export function PostSpotLink({ post: { spotId, spotName, spotUnavailable } }: { post: Post }) {
  const navigation = useAppNavigation();

  if (spotUnavailable) {
    return (
      <Text variant="small" color="foreground-muted" numberOfLines={1} className="shrink">
        · Spot not available
      </Text>
    );
  }
  if (!spotId) return null;
  return (
    <Pressable
      role="link"
      aria-label={`Spot: ${spotName}`}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.push('Spot', { spotId })}
      className="shrink active:opacity-60"
    >
      <Text variant="small" color="foreground-muted" numberOfLines={1}>
        {'· '}
        <Text variant="smallStrong" color="primary">
          {spotName}
        </Text>
      </Text>
    </Pressable>
  );
}
