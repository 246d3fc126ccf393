jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => require('./expo-crypto-mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-video', () => require('./expo-video-mock'));
jest.mock('socket.io-client', () => require('./socket-mock'));
jest.mock('zustand', () => require('./zustand-mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  // The entry that Metro bundles. The CommonJS build's worklets would capture whole modules.
  ...jest.requireActual('@gorhom/bottom-sheet/src'),
  // The real one needs a native view handle, which jest's ScrollView lacks.
  BottomSheetScrollView: require('react-native').ScrollView,
  // The real one sets state from a Reanimated microtask, outside any act() of the test.
  BottomSheetBackdrop: () => null,
}));
