import { Pressable, View } from 'react-native';

import { SPOT_TYPES } from '@/components/spot/spot-types';
import { Icon, Text } from '@/components/ui';
import type { MapPin, SpotType } from '@/dtos';
import { mergeClasses } from '@/theme';
import { formatCount, pluralise } from '@/utils/format';

const MARKER_SHADOW = { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.28)' };

/** The round symbol of a spot type. */
export function PinSymbol({ type, isLarge }: { type: SpotType; isLarge?: boolean }) {
  const { icon, pinClass, pinColor } = SPOT_TYPES[type];
  return (
    <View
      className={mergeClasses(
        'items-center justify-center rounded-full border-[3px] border-on-picture',
        isLarge ? 'h-14 w-14' : 'h-10 w-10',
        pinClass,
      )}
      style={MARKER_SHADOW}
    >
      <Icon icon={icon} size={isLarge ? 26 : 18} color={pinColor} />
    </View>
  );
}

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onPress: () => void;
}

/** One spot on the map. */
export function PinMarker({ pin, isSelected, onPress }: PinMarkerProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${SPOT_TYPES[pin.type].label}: ${pin.name}`}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="p-1 active:opacity-80"
    >
      <PinSymbol type={pin.type} isLarge={isSelected} />
    </Pressable>
  );
}

/** Several spots that lie too close together to draw. */
export function ClusterMarker({ spotCount, onPress }: { spotCount: number; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`Show ${pluralise(spotCount, 'place')}`}
      onPress={() => onPress()}
      className="rounded-full bg-primary/25 p-1.5 active:opacity-80"
    >
      <View className="h-10 min-w-10 items-center justify-center rounded-full bg-primary px-2">
        <Text variant="smallStrong" color="on-primary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatCount(spotCount)}
        </Text>
      </View>
    </Pressable>
  );
}

/** Where the member is. */
export function PositionMarker() {
  return (
    <View accessible role="img" aria-label="You are here" className="rounded-full bg-pharmacy/20 p-2.5">
      <View
        className="h-[18px] w-[18px] rounded-full border-[3px] border-on-picture bg-pharmacy"
        style={MARKER_SHADOW}
      />
    </View>
  );
}
