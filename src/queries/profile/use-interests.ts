import { useQuery } from '@tanstack/react-query';

import { listInterests } from '@/services/profile.service';

/** Loads the interests that a member can choose. */
export function useInterests() {
  return useQuery({ queryKey: ['interests'], queryFn: listInterests, staleTime: Infinity });
}
