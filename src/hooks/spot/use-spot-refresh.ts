import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { spotKeys } from '@/queries/spot/spot-keys';

/** Reloads spots whenever the screen gains focus, as posts, blocks and buddies on other screens change them. */
export function useSpotRefresh(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: spotKeys.all }, { cancelRefetch: false });
    }, [queryClient]),
  );
}
