import { nativePush } from '@/adapters/native-push';

const mockSystem: { hasChannel: boolean; lastResponse: unknown } = { hasChannel: false, lastResponse: null };

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  setNotificationChannelAsync: async () => (mockSystem.hasChannel = true),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  requestPermissionsAsync: async () => ({ granted: mockSystem.hasChannel, canAskAgain: true }),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

it('creates the Android channel before it asks for the permission', async () => {
  expect(await nativePush.requestPermission()).toBe('granted');
});

it('reports a permission that cannot be requested again as denied', async () => {
  expect(await nativePush.getPermission()).toBe('denied');
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const data = { kind: 'post', id: 'post-1' };
  mockSystem.lastResponse = { notification: { request: { content: { data } } } };
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);
  nativePush.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});

it('ignores a tap on the alarm of a cooking timer', () => {
  mockSystem.lastResponse = { notification: { request: { content: { data: { isAlarm: true } } } } };
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
