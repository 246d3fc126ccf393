import { useQueryClient } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import type { Spot } from '@/dtos';
import { createReportAction, listEditActions } from '@/hooks/common-sheet-actions';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { setCachedSpot } from '@/queries/spot/spot-cache';
import { copyText } from '@/services/clipboard.service';
import { deleteSpot } from '@/services/spot.service';
import type { SheetAction } from '@/stores/action-sheet.store';
import { formatCoordinates } from '@/utils/spot/geo';

/** Returns the entries of a spot's options menu. */
export function useSpotOptions(spot: Spot): SheetAction[] {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  const copyCoordinates = () => copyText(formatCoordinates(spot), 'Coordinates copied');

  const confirmDeletion = () =>
    runConfirmedAction({
      title: 'Delete this spot?',
      message: 'It leaves the map for everyone. Posts made here stay, without the spot.',
      confirmLabel: 'Delete',
      successMessage: 'Spot deleted',
      async action() {
        await deleteSpot(spot.id);
        navigation.goBack();
        setCachedSpot(queryClient, spot.id, null);
      },
    });

  const copyOption: SheetAction = { label: 'Copy coordinates', icon: Copy, onPress: copyCoordinates };
  if (!spot.isOwn) return [copyOption, createReportAction({ kind: 'spot', id: spot.id })];
  return [
    ...listEditActions(spot.status, 'Edit spot', () => navigation.navigate('EditSpot', { spotId: spot.id })),
    copyOption,
    { label: 'Delete spot', icon: Trash, destructive: true, onPress: confirmDeletion },
  ];
}
