import * as Notifications from 'expo-notifications';

import type { PushAdapter, PushPermission } from './push';

/** The server addresses its messages to this channel. */
const ANDROID_CHANNEL_ID = 'default';

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Activity and messages',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

/** Push on expo-notifications. With no notification handler set, the open app shows no banner. */
export const nativePush: PushAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt before a channel exists.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async registerDevice() {
    // Before Android 13 the permission is granted without a request, so the channel may not exist yet.
    await createAndroidChannel();
    const { data } = await Notifications.getExpoPushTokenAsync();
    return data;
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToMessages(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const { data } = notification.request.content;
      // A cooking timer's alarm is a local notification, whose tap only returns to the app.
      if (!data?.isAlarm) listener(data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
