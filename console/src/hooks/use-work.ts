import { useQuery } from '@tanstack/react-query';
import { useLocation, useParams } from 'react-router';

import { api } from '@console/services/api';

/** Loads the work that the route names. It is not refetched in the background, so a decision names the version that was read. */
export function useWork() {
  const { id = '' } = useParams();
  const { pathname } = useLocation();
  return useQuery({
    // With `pathname` in the key, the editor never starts from the preview's older copy.
    queryKey: ['work', id, pathname],
    queryFn: () => api.get('/staff/works/{id}', { path: { id } }),
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
