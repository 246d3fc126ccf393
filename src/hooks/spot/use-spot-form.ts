import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Spot, SpotInput, SpotType } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { setCachedSpot } from '@/queries/spot/spot-cache';
import { createSpot, updateSpot } from '@/services/spot.service';
import { confirm } from '@/stores/dialog.store';
import { showSpotOnMap } from '@/stores/map.store';
import { useMe } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { formatCoordinates, type Coordinates } from '@/utils/spot/geo';
import { spotSchema, type SpotValues } from '@/utils/spot/spot';

const NEW_SPOT_VALUES: Omit<SpotValues, 'type'> = {
  name: '',
  city: '',
  address: '',
  description: '',
  visibility: 'buddies',
};

function confirmPublication(type: SpotType): Promise<boolean> {
  return confirm({
    title: 'Make this spot public?',
    // A brand's profile lists its shops, so only a community spot is promised anonymity.
    message:
      type === 'community'
        ? 'Every member will see exactly where it is, though not who added it. Never make a home public.'
        : 'Every member will see exactly where it is. Never make a home public.',
    confirmLabel: 'Make public',
  });
}

/** Runs the form that edits `savedSpot`, or adds a spot without one, and leaves the screen after saving. */
export function useSpotForm(position: Coordinates, savedSpot?: Spot) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [clientId] = useState(randomUUID);
  const [isRetry, setIsRetry] = useState(false);
  const { role } = useMe();
  const type = savedSpot?.type ?? (role === 'brand' ? 'shop' : 'community');
  const { name, city, address, description, visibility } = savedSpot ?? NEW_SPOT_VALUES;

  async function addSpot(type: SpotType, fields: Omit<SpotInput, 'type' | 'clientId'>) {
    setIsRetry(true);
    const spot = await createSpot({ ...fields, type, clientId });
    // An attempt that timed out may have stored values that the member has changed since.
    return isRetry ? updateSpot(spot.id, fields) : spot;
  }

  async function saveSpot({ type, ...values }: SpotValues) {
    const visibility = type === 'community' ? values.visibility : 'public';
    const becomesPublic = visibility === 'public' && savedSpot?.visibility !== 'public';
    if (becomesPublic && !(await confirmPublication(type))) return;

    const fields = { ...values, visibility, lat: position.lat, lon: position.lon };
    const spot = await (savedSpot ? updateSpot(savedSpot.id, fields) : addSpot(type, fields));
    setCachedSpot(queryClient, spot.id, spot);
    showToast(savedSpot ? 'Your spot is updated.' : 'Your spot is on the map.', { tone: 'success' });
    if (!navigation.isFocused()) return;
    if (savedSpot) return navigation.goBack();
    showSpotOnMap(spot);
    navigation.replace('Spot', { spotId: spot.id });
  }

  const request = useRequestForm({
    schema: spotSchema,
    defaultValues: { type, name, city, address, description, visibility },
    onSubmit: saveSpot,
  });
  const hasMoved = savedSpot !== undefined && formatCoordinates(savedSpot) !== formatCoordinates(position);
  useDiscardGuard(request.hasUnsentInput || (hasMoved && !request.isSubmitting));
  return request;
}
