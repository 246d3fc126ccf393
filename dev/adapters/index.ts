import { Platform } from 'react-native';

import type { Adapters } from '@/adapters';
import { nativeSecretStorage } from '@/adapters/secret-storage';
import { nativeSystem } from '@/adapters/system';

import { consoleCrashReport } from './crash-report';
import { devIdentity } from './identity';
import { browserSecretStorage } from './secret-storage';
import { browserSystem } from './system';

/**
 * Creates the development adapters: stand-ins in a browser, and on a phone the real ones, except where
 * they need an outside account. They are imported one by one, as Expo Go lacks some native modules.
 */
export function createDevAdapters(): Adapters {
  const isBrowser = Platform.OS === 'web';
  return {
    crashReport: consoleCrashReport,
    identity: devIdentity,
    secretStorage: isBrowser ? browserSecretStorage : nativeSecretStorage,
    system: isBrowser ? browserSystem : nativeSystem,
  };
}
