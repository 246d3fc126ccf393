import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { MAP_ZOOM } from '@/constants/map';
import type { SpotType } from '@/dtos';
import { useMapStatus } from '@/hooks/spot/use-map-status';
import type { Coordinates } from '@/utils/spot/geo';

import { BaseMap } from './BaseMap';
import { PinSymbol } from './markers';

interface PositionCardProps {
  position: Coordinates;
  type: SpotType;
  title: string;
  actionLabel: string;
  onPress: () => void;
}

/** A small map with one pin above a pressable row; only the row where no map is available. */
export function PositionCard({
  position: { lat, lon },
  type,
  title,
  actionLabel,
  onPress,
}: PositionCardProps) {
  const { isAvailable, loadProps } = useMapStatus();
  const target = useMemo(() => ({ center: { lat, lon }, zoom: MAP_ZOOM.nearby }), [lat, lon]);
  const marker = { key: 'pin', coordinates: target.center, element: <PinSymbol type={type} /> };

  return (
    <Card className="p-0">
      {isAvailable && (
        <View className="h-32 overflow-hidden rounded-t-card">
          <BaseMap {...loadProps} isStatic target={target} markers={[marker]} onPress={onPress} />
        </View>
      )}
      <View className="px-3.5">
        <ListRow icon={MapPin} title={title} value={actionLabel} onPress={onPress} />
      </View>
    </Card>
  );
}
