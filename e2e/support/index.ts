export { expect } from '@playwright/test';

export * from './controls';
export * from './fixtures';
export * from './media-files';
export * from './members';
export * from './network';
export * from './screenshots';
export { expectToast } from './toasts';
