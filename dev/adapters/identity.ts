import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { IdentityAdapter } from '@/adapters/identity';

const SUBJECT_STORAGE_KEY = 'dev-identity-subject';

async function getDeviceSubject(): Promise<string> {
  const subject = (await AsyncStorage.getItem(SUBJECT_STORAGE_KEY)) ?? randomUUID().slice(0, 8);
  await AsyncStorage.setItem(SUBJECT_STORAGE_KEY, subject);
  return subject;
}

/** Gives each device one Google and one Apple identity, with id tokens that only the dev server accepts. */
export const devIdentity: IdentityAdapter = {
  listProviders: () => Promise.resolve(['google', 'apple']),
  async requestCredential(provider) {
    const subject = await getDeviceSubject();
    return { idToken: `dev:${subject}:${provider}-${subject}@example.com`, displayName: 'Robin' };
  },
};
