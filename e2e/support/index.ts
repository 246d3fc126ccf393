export { expect } from '@playwright/test';

export * from './fixtures';
export * from './members';
export * from './network';
export * from './screenshots';
