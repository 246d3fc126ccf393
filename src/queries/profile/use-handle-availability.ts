import { skipToken, useQuery } from '@tanstack/react-query';

import { getHandleAvailability } from '@/services/profile.service';

/** Checks whether a normalised handle is free; sends nothing while `handle` is undefined. */
export function useHandleAvailability(handle: string | undefined) {
  return useQuery({
    queryKey: ['handle-availability', handle],
    queryFn: handle ? () => getHandleAvailability(handle) : skipToken,
  });
}
