import type { ComponentType } from 'react';

import type { AlarmsAdapter } from './alarms';
import type { CrashReportAdapter } from './crash-report';
import type { DatePicker } from './date-picker';
import type { DeviceLockAdapter } from './device-lock';
import type { DraftFilesAdapter } from './draft-files';
import type { FileExportAdapter } from './file-export';
import type { HighlightedInput } from './highlighted-input';
import type { IdentityAdapter } from './identity';
import type { LocationAdapter } from './location';
import type { MapView } from './map';
import type { MediaPickerAdapter } from './media-picker';
import type { PushAdapter } from './push';
import type { ScannerAdapter } from './scanner';
import type { SecretStorageAdapter } from './secret-storage';
import type { SystemAdapter } from './system';
import type { VideoPostersAdapter } from './video-posters';

/** The device services that an entry point hands to the app. */
export interface Adapters {
  alarms: AlarmsAdapter;
  crashReport: CrashReportAdapter;
  deviceLock: DeviceLockAdapter;
  draftFiles: DraftFilesAdapter;
  fileExport: FileExportAdapter;
  identity: IdentityAdapter;
  location: LocationAdapter;
  mediaPicker: MediaPickerAdapter;
  push: PushAdapter;
  scanner: ScannerAdapter;
  secretStorage: SecretStorageAdapter;
  system: SystemAdapter;
  videoPosters: VideoPostersAdapter;
  DatePicker: DatePicker;
  HighlightedInput: HighlightedInput;
  /** Without it, the Map tab is a list. */
  MapView?: MapView;
  /** Extra content for the welcome screen. */
  WelcomeAccessory?: ComponentType;
}

let currentAdapters: Adapters | undefined;

/** Installs the adapters. It runs once, before the first render. */
export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

/** Returns the installed adapters, in components, hooks and plain functions alike. */
export function getAdapters(): Adapters {
  if (!currentAdapters) throw new Error('getAdapters was called before setAdapters');
  return currentAdapters;
}
