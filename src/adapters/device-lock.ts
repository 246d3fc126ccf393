import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export type AuthenticationResult = 'authenticated' | 'failed' | 'noPasscode';

/** The phone's own lock, and its app-switcher preview. */
export interface DeviceLockAdapter {
  /** Asks for biometrics or the passcode. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

async function setScreenshotsBlocked(isBlocked: boolean): Promise<void> {
  // The library ignores a repeated request, which would leave the window of a recreated activity unprotected.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isBlocked) await ScreenCapture.preventScreenCaptureAsync();
}

/** The device lock on expo-local-authentication and expo-screen-capture. */
export const nativeDeviceLock: DeviceLockAdapter = {
  async authenticateOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'authenticated' : 'failed';
  },
  setPreviewHidden(isHidden) {
    // Android blanks the preview only of a window that also forbids screenshots.
    if (Platform.OS === 'android') return setScreenshotsBlocked(isHidden);
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
