import type { DeviceLockAdapter } from '@/adapters/device-lock';

/** Stands in for the biometric prompt with the browser's confirmation dialog. */
export const browserDeviceLock: DeviceLockAdapter = {
  authenticateOwner: async (promptMessage) => (window.confirm(promptMessage) ? 'authenticated' : 'failed'),
  // A browser has no app switcher.
  async setPreviewHidden() {},
};
