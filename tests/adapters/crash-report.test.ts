import * as Sentry from '@sentry/react-native';

import { createSentryCrashReport } from '@/adapters/crash-report';

const mockSendEnvelope = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK runs, with only its network transport replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval when it loads, which would outlive this file.
  jest.useFakeTimers();
  const sentry = jest.requireActual<typeof Sentry>('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn((options: Sentry.ReactNativeOptions) => sentry.init({ ...options, transport })),
  };
});

function createCrashReport() {
  return createSentryCrashReport({ dsn: 'https://key@sentry.sepal.test/1', release: 'sepal@1.0.0' });
}

async function readSentEnvelopes() {
  await Sentry.flush();
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

// In development the SDK asks Metro to symbolicate each stack.
beforeAll(() => Object.assign(globalThis, { __DEV__: false }));
afterEach(() => Sentry.close());

it('does not start the SDK until reports are turned on', () => {
  createCrashReport().reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

it("sends an error's type and stack once reports are on", async () => {
  const crashReport = createCrashReport();
  crashReport.setEnabled(true);

  crashReport.reportError(new RangeError('failure'));

  expect(await readSentEnvelopes()).toMatch(/"type":"RangeError".*"lineno"/);
});

it('sends no message, user, context or breadcrumb', async () => {
  const crashReport = createCrashReport();
  crashReport.setEnabled(true);
  Sentry.setUser({ id: 'PRIVATE user' });
  Sentry.setContext('device', { name: 'PRIVATE phone' });
  Sentry.addBreadcrumb({ message: 'PRIVATE breadcrumb' });

  crashReport.reportError(new Error('PRIVATE journal text'));

  expect(await readSentEnvelopes()).not.toContain('PRIVATE');
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
});

it('drops what the SDK captures by itself after reports are turned off', async () => {
  const crashReport = createCrashReport();
  crashReport.setEnabled(true);
  crashReport.setEnabled(false);

  Sentry.captureException(new Error('failure'));

  expect(await readSentEnvelopes()).toBe('[]');
});
