import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

import { setAdapters } from '@/adapters';
import { setApiUrl } from '@/services/api-url';

import { createTestAdapters } from './adapters';
import { resetMockApi } from './mock-api';
import { resetStores } from './zustand-mock';

// The query cache's garbage collection timers would keep jest's process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// React Native loads a component on its first render, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const consoleMessages: string[] = [];

beforeEach(async () => {
  // Queries, storage and animations update screens from real timers, so React schedules renders as on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
  setApiUrl('https://api.sepal.test');
  setAdapters(createTestAdapters());
  resetMockApi();
  resetStores();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  jest.useRealTimers();
  // The library's own cleanup first yields to timers, which would finish a pending render outside act().
  await cleanupAsync();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0)
    throw new Error(`The test logged a warning or an error:\n\n${messages.join('\n\n')}`);
});
