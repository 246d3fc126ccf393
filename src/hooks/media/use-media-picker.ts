import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';

import { getAdapters } from '@/adapters';
import type { MediaSource, PickOptions } from '@/adapters/media-picker';
import type { MediaType } from '@/dtos';
import { pickDraftMedia, type PickResult } from '@/services/media-picker.service';
import { confirm } from '@/stores/dialog.store';

/** How each source is named and drawn. */
export const MEDIA_SOURCE_OPTIONS = {
  library: { label: 'Choose from library', icon: Images },
  camera: { label: 'Take a photo', icon: Camera },
  videoCamera: { label: 'Record a video', icon: Video },
} satisfies Record<MediaSource, unknown>;

/** Returns one action-sheet action for each source that can supply `types`. */
export function createMediaSourceActions(types: MediaType[], onSelect: (source: MediaSource) => void) {
  const cameraSources = types.map((type) => (type === 'image' ? 'camera' : 'videoCamera'));
  const sources: MediaSource[] = ['library', ...cameraSources];
  return sources.map((source) => ({ ...MEDIA_SOURCE_OPTIONS[source], onPress: () => onSelect(source) }));
}

async function requestCameraAccess(): Promise<boolean> {
  const { mediaPicker, system } = getAdapters();
  if (await mediaPicker.requestCameraPermission()) return true;
  const shouldOpenSettings = await confirm({
    title: 'Camera access is off',
    message: 'Allow the camera in Settings, or choose from your library instead.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) await system.openSettings();
  return false;
}

/** Picks photos and videos as draft media, and explains a denied camera permission. */
export function useMediaPicker() {
  const [isPreparing, setIsPreparing] = useState(false);

  async function pickMedia(options: PickOptions): Promise<PickResult> {
    if (options.source !== 'library' && !(await requestCameraAccess())) return { media: [] };
    setIsPreparing(true);
    return pickDraftMedia(options).finally(() => setIsPreparing(false));
  }

  return { pickMedia, isPreparing };
}
