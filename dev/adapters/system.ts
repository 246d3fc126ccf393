import type { SystemAdapter } from '@/adapters/system';

/** Stands in for the settings page and the share sheet with browser dialogs. */
export const browserSystem: SystemAdapter = {
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Sepal.');
  },
  async shareText(text) {
    window.prompt('On a phone, this opens the share sheet with:', text);
  },
  // A page cannot clear the browser's HTTP cache.
  async clearImageCaches() {},
};
