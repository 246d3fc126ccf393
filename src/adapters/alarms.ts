import * as Notifications from 'expo-notifications';

/** Local notifications that sound at a set time while the app is in the background or closed. */
export interface AlarmsAdapter {
  /** Asks for the notification permission if the phone still allows asking. */
  requestPermission(): Promise<boolean>;
  /** Replaces any alarm with `alarmId`. `timestamp` is in epoch milliseconds. */
  scheduleAlarm(alarmId: string, timestamp: number, message: string): Promise<void>;
  cancelAlarm(alarmId: string): Promise<void>;
}

const ANDROID_CHANNEL_ID = 'timers';

/** Alarms on expo-notifications. They involve no push service and no token. */
export const nativeAlarms: AlarmsAdapter = {
  async requestPermission() {
    // Android 13 shows no prompt before a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Kitchen timers',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async scheduleAlarm(alarmId, timestamp, message) {
    await Notifications.scheduleNotificationAsync({
      identifier: alarmId,
      // isAlarm keeps a tap from being handled as a push.
      content: { title: message, sound: true, data: { isAlarm: true } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timestamp,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  cancelAlarm: (alarmId) => Notifications.cancelScheduledNotificationAsync(alarmId),
};
