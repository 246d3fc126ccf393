import Constants from 'expo-constants';

import { nativeAlarms } from './alarms';
import { createSentryCrashReport } from './crash-report';
import { NativeDatePicker } from './date-picker';
import { nativeDeviceLock } from './device-lock';
import { nativeDraftFiles } from './draft-files';
import { nativeFileExport } from './file-export';
import { NativeHighlightedInput } from './highlighted-input';
import type { Adapters } from './index';
import { nativeLocation } from './location';
import { createMapboxMap } from './mapbox-map';
import { nativeMediaPicker } from './media-picker';
import { nativeIdentity } from './native-identity';
import { nativePush } from './native-push';
import { nativeScanner } from './scanner';
import { nativeSecretStorage } from './secret-storage';
import { nativeSystem } from './system';
import { nativeVideoPosters } from './video-posters';

/** Creates the adapters of a release build. */
export function createNativeAdapters(): Adapters {
  return {
    alarms: nativeAlarms,
    crashReport: createSentryCrashReport({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `sepal@${Constants.expoConfig?.version}`,
    }),
    deviceLock: nativeDeviceLock,
    draftFiles: nativeDraftFiles,
    fileExport: nativeFileExport,
    identity: nativeIdentity,
    location: nativeLocation,
    mediaPicker: nativeMediaPicker,
    push: nativePush,
    scanner: nativeScanner,
    secretStorage: nativeSecretStorage,
    system: nativeSystem,
    videoPosters: nativeVideoPosters,
    DatePicker: NativeDatePicker,
    HighlightedInput: NativeHighlightedInput,
    MapView: createMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  };
}
