import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushAdapter, PushPermission } from '@/adapters/push';

/** While this key is set, the permission is denied. */
const DENIAL_STORAGE_KEY = 'dev/push-denied';
/** JSON under this key is the data of a message whose tap launches the app. */
const TAP_STORAGE_KEY = 'dev/push-tap';

async function getPermission(): Promise<PushPermission> {
  return (await AsyncStorage.getItem(DENIAL_STORAGE_KEY)) ? 'denied' : 'granted';
}

async function reportLaunchTap(listener: (data: unknown) => void): Promise<void> {
  const json = await AsyncStorage.getItem(TAP_STORAGE_KEY);
  await AsyncStorage.removeItem(TAP_STORAGE_KEY);
  if (json) listener(JSON.parse(json));
}

/** Issues made-up push tokens. The dev server prints the messages that it would send to them. */
export const devPush: PushAdapter = {
  getPermission,
  requestPermission: getPermission,
  registerDevice: async () => `ExponentPushToken[${randomUUID()}]`,
  async unregisterDevice() {},
  subscribeToMessages: () => () => {},
  subscribeToTaps(listener) {
    void reportLaunchTap(listener);
    return () => {};
  },
};
