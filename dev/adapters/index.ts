import { Platform } from 'react-native';

import type { Adapters } from '@/adapters';
import { nativeAlarms } from '@/adapters/alarms';
import { NativeDatePicker } from '@/adapters/date-picker';
import { nativeDeviceLock } from '@/adapters/device-lock';
import { nativeDraftFiles } from '@/adapters/draft-files';
import { nativeFileExport } from '@/adapters/file-export';
import { NativeHighlightedInput } from '@/adapters/highlighted-input';
import { nativeLocation } from '@/adapters/location';
import { nativeMediaPicker } from '@/adapters/media-picker';
import { nativeScanner } from '@/adapters/scanner';
import { nativeSecretStorage } from '@/adapters/secret-storage';
import { nativeSystem } from '@/adapters/system';
import { nativeVideoPosters } from '@/adapters/video-posters';

import { browserAlarms } from './alarms';
import { DemoLogins } from '../DemoLogins';
import { consoleCrashReport } from './crash-report';
import { BrowserDatePicker } from './date-picker';
import { browserDeviceLock } from './device-lock';
import { browserDraftFiles } from './draft-files';
import { browserFileExport } from './file-export';
import { BrowserHighlightedInput } from './highlighted-input';
import { devIdentity } from './identity';
import { OutlineMap } from './map/OutlineMap';
import { browserMediaPicker } from './media-picker';
import { devPush } from './push';
import { browserScanner } from './scanner';
import { browserSecretStorage } from './secret-storage';
import { browserSystem } from './system';
import { browserVideoPosters } from './video-posters';

/**
 * Creates the development adapters: stand-ins in a browser, and on a phone the real ones, except where
 * they need an outside account. They are imported one by one, as Expo Go lacks some native modules.
 */
export function createDevAdapters(): Adapters {
  const isBrowser = Platform.OS === 'web';
  return {
    alarms: isBrowser ? browserAlarms : nativeAlarms,
    crashReport: consoleCrashReport,
    deviceLock: isBrowser ? browserDeviceLock : nativeDeviceLock,
    draftFiles: isBrowser ? browserDraftFiles : nativeDraftFiles,
    fileExport: isBrowser ? browserFileExport : nativeFileExport,
    identity: devIdentity,
    location: nativeLocation,
    mediaPicker: isBrowser ? browserMediaPicker : nativeMediaPicker,
    push: devPush,
    scanner: isBrowser ? browserScanner : nativeScanner,
    secretStorage: isBrowser ? browserSecretStorage : nativeSecretStorage,
    system: isBrowser ? browserSystem : nativeSystem,
    WelcomeAccessory: DemoLogins,
    videoPosters: isBrowser ? browserVideoPosters : nativeVideoPosters,
    DatePicker: isBrowser ? BrowserDatePicker : NativeDatePicker,
    HighlightedInput: isBrowser ? BrowserHighlightedInput : NativeHighlightedInput,
    MapView: OutlineMap,
  };
}
