import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { PinSymbol } from '@/components/map/markers';
import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { RemoteImage, Tag, Text } from '@/components/ui';
import type { MapPin, Spot } from '@/dtos';
import { useIsMediaCovered } from '@/stores/discreet-mode.store';
import { useMapStore } from '@/stores/map.store';
import { mergeClasses } from '@/theme';
import { pluralise } from '@/utils/format';
import { formatDistance, measureDistance } from '@/utils/spot/geo';

import { SPOT_TYPES } from './spot-types';

/** A spot, or just its pin while the rest loads. */
export type PartialSpot = MapPin & Partial<Spot>;

/** The spot's newest picture, or the symbol of its type; sized by `className`. */
export function SpotThumbnail({ spot, className }: { spot: PartialSpot; className: string }) {
  const isCovered = useIsMediaCovered(spot.id);
  return (
    <View
      className={mergeClasses(
        'items-center justify-center overflow-hidden rounded-media',
        SPOT_TYPES[spot.type].tileClass,
        className,
      )}
    >
      {spot.thumbnailUrl && !isCovered ? (
        <RemoteImage url={spot.thumbnailUrl} className="h-full w-full" />
      ) : (
        <PinSymbol type={spot.type} />
      )}
    </View>
  );
}

/** A line such as "Pharmacy · 1.2 km · 8 posts", with the city where the distance is unknown. */
export function SpotFacts({ spot }: { spot: PartialSpot }) {
  const memberPosition = useMapStore((state) => state.memberPosition);
  const facts = [
    spot.type !== 'community' && SPOT_TYPES[spot.type].label,
    memberPosition ? formatDistance(measureDistance(memberPosition, spot)) : spot.city,
    spot.postCount && pluralise(spot.postCount, 'post'),
  ];
  return (
    <Text variant="small" color="foreground-muted" numberOfLines={2}>
      {facts.filter(Boolean).join(' · ') || SPOT_TYPES[spot.type].label}
    </Text>
  );
}

/** Says who cannot see the spot; renders nothing for one that every member sees. */
export function SpotAccessTag({ spot: { status = 'visible', visibility } }: { spot: PartialSpot }) {
  if (status !== 'visible') return <ContentStatusTag status={status} />;
  return visibility === 'buddies' ? <Tag icon={Lock} label="Buddies only" /> : null;
}
