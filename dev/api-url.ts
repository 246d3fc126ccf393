import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The browser flows set this localStorage key, so that one web export works with a server on any port. */
const API_URL_STORAGE_KEY = 'dev/api-url';

/** Returns the address of the development server, which runs on the computer that serves the bundle. */
export function findDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';
  if (Platform.OS === 'web') {
    return localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${port}`;
  }
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${metroUrl.hostname}:${port}`;
}
