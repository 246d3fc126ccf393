import { useQuery } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';

/** Resolves the relative `path` of a draft file; the data is null when the file is missing. */
export function useDraftFileUri(path: string) {
  return useQuery({
    queryKey: ['draft-files', path],
    queryFn: () => getAdapters().draftFiles.getFileUri(path),
    staleTime: Infinity,
  });
}
