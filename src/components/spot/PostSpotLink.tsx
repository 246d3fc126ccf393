import MapPin from 'lucide-react-native/icons/map-pin';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { Post } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

// Grows the 18 px line to a 44 px target, mostly downwards, as the author's name is above it.
const HIT_SLOP = { top: 6, bottom: 20, right: 12 };
const ROW_CLASSES = 'shrink flex-row items-center gap-0.5';

/** The spot in a post's header, which opens its page; renders nothing for a post without one. */
export function PostSpotLink({ post: { spotId, spotName, spotUnavailable } }: { post: Post }) {
  const navigation = useAppNavigation();

  if (spotUnavailable) {
    return (
      <View className={ROW_CLASSES}>
        <Icon icon={MapPin} size={13} color="foreground-muted" />
        <Text variant="small" color="foreground-muted" numberOfLines={1} className="shrink">
          Spot not available
        </Text>
      </View>
    );
  }
  if (!spotId) return null;
  return (
    <Pressable
      role="link"
      aria-label={`Spot: ${spotName}`}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.push('Spot', { spotId })}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <Icon icon={MapPin} size={13} strokeWidth={2.25} color="primary" />
      <Text variant="smallStrong" color="primary" numberOfLines={1} className="shrink">
        {spotName}
      </Text>
    </Pressable>
  );
}
