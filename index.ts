import { createNativeAdapters } from '@/adapters/native';
import { startApp } from '@/start-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL is not set: build the app with the server's address, such as https://api.example.com",
  );
}

startApp({ apiUrl, adapters: createNativeAdapters() });
