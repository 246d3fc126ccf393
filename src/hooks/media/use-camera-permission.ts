import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getAdapters } from '@/adapters';

/**
 * Asks for the camera once, and checks again whenever the app returns to the foreground, such as from the
 * system settings. Returns undefined until the first answer.
 */
export function useCameraPermission(): boolean | undefined {
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const { scanner } = getAdapters();
    void scanner.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void scanner.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, []);

  return isGranted;
}
