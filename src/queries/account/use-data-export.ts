import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { exportAccountData } from '@/services/account.service';

/** Runs the download of the account's archive. Unmounting cancels it. */
export function useDataExport() {
  const [byteCount, setByteCount] = useState(0);
  const {
    mutate,
    isPending,
    error,
    variables: controller,
  } = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      exportAccountData({ signal, onProgress: ({ bytesWritten }) => setByteCount(bytesWritten) }),
    onMutate: () => setByteCount(0),
  });

  useEffect(() => () => controller?.abort(), [controller]);

  return {
    byteCount,
    error,
    isDownloading: isPending,
    startDownload: () => mutate(new AbortController()),
    cancelDownload: () => controller?.abort(),
  };
}
