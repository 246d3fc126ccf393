import Constants from 'expo-constants';

import { createSentryCrashReport } from './crash-report';
import type { Adapters } from './index';
import { nativeIdentity } from './native-identity';
import { nativeSecretStorage } from './secret-storage';
import { nativeSystem } from './system';

/** Creates the adapters of a release build. */
export function createNativeAdapters(): Adapters {
  return {
    crashReport: createSentryCrashReport({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `sepal@${Constants.expoConfig?.version}`,
    }),
    identity: nativeIdentity,
    secretStorage: nativeSecretStorage,
    system: nativeSystem,
  };
}
