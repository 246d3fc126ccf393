import * as Notifications from 'expo-notifications';

import { nativeAlarms } from '@/adapters/alarms';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
}));

it('creates the Android channel before it asks for permission', async () => {
  await nativeAlarms.requestPermission();

  const { setNotificationChannelAsync, requestPermissionsAsync } = jest.mocked(Notifications);
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('schedules a notification under the id of the alarm', async () => {
  await nativeAlarms.scheduleAlarm('recipe:0', 1_800_000_000_000, 'Done');

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0][0]).toMatchObject({
    identifier: 'recipe:0',
    content: { title: 'Done', data: { isAlarm: true } },
    trigger: { date: 1_800_000_000_000 },
  });
});
