import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import { Notice } from '@/components/ui';
import type { MapMarkers } from '@/dtos';
import { useIsOnline } from '@/hooks/use-is-online';

/** Says why the map shows no pins: offline, failed, loading or an empty area. */
export function MarkerStatus({ query }: { query: UseQueryResult<MapMarkers> }) {
  const isOnline = useIsOnline();
  const { data, isError, refetch } = query;

  if (!isOnline)
    return (
      <Notice
        tone="accent"
        icon={CloudOff}
        title="You’re offline."
        message="Some places may be missing for now."
      />
    );
  if (isError)
    return (
      <Notice
        tone="danger"
        message="We couldn’t load places."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  if (!data) return <Notice tone="surface" icon={MapPin} message="Looking for places…" />;
  if (data.pins.length + data.clusters.length > 0) return null;
  return (
    <Notice
      tone="surface"
      icon={MapPinPlus}
      title="Nothing here yet."
      message="Press and hold to add a spot."
    />
  );
}
