export * from './color-scheme';
export * from './merge-classes';
export * from './tokens';
