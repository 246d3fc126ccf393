import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';

import { getAdapters } from '@/adapters';
import { IconButton, PermissionState, Sheet } from '@/components/ui';
import { updateMapState, useMapStore } from '@/stores/map.store';
import { showToast } from '@/stores/toast.store';
import type { Coordinates } from '@/utils/spot/geo';

interface LocateButtonProps {
  variant?: 'surface' | 'muted';
  onLocate: (position: Coordinates) => void;
}

/** Finds the member's position. Nothing else in the app asks for the location permission. */
export function LocateButton({ variant = 'surface', onLocate }: LocateButtonProps) {
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied'>('idle');
  const isLocated = useMapStore((state) => state.memberPosition !== undefined);
  const resetStatus = () => setStatus('idle');

  function handlePosition(position: Coordinates | null) {
    setStatus(position ? 'idle' : 'denied');
    updateMapState({ memberPosition: position ?? undefined });
    if (position) onLocate(position);
  }

  function handleFailure() {
    resetStatus();
    showToast('We couldn’t find you. Is location turned on?', { tone: 'error' });
  }

  function locateMember() {
    setStatus('locating');
    getAdapters().location.requestPosition().then(handlePosition, handleFailure);
  }

  function openSettings() {
    resetStatus();
    void getAdapters().system.openSettings();
  }

  return (
    <>
      <IconButton
        icon={isLocated ? LocateFixed : Locate}
        label="Use my location"
        variant={variant}
        disabled={status === 'locating'}
        onPress={locateMember}
      />
      <Sheet visible={status === 'denied'} onClose={resetStatus} title="Your location">
        <PermissionState
          icon={LocateOff}
          title="Location is off"
          message="Turn it on to see what’s nearby, or search for a city. We never store where you are."
          onOpenSettings={openSettings}
          secondaryAction={{ label: 'Not now', onPress: resetStatus }}
          className="py-2"
        />
      </Sheet>
    </>
  );
}
