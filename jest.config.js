// Packages that publish JSX, Flow, ES modules or worklets, by name prefix.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  'expo',
  'react-native',
  'standard-navigation',
];

// `npm run test:app:android` runs the same tests with the Android preset.
module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/module-mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
  // On two cores, one process would otherwise keep the modules of every test file.
  workerIdleMemoryLimit: '1GB',
  // With a cold cache, a file's first test also compiles the React Native components that it renders.
  testTimeout: 180_000,
};
