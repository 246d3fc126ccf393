import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getDatabaseUrl,
  PHONE_VIEWPORT,
} from './e2e/support/environment';

// `npm run build:flows` writes the server and the web export here.
const buildDirectory = path.join(__dirname, '.cache/flows');

export const browserOptions = {
  baseURL: APP_URL,
  viewport: PHONE_VIEWPORT,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  // Skeleton pulses and transitions would keep a software renderer busy.
  reducedMotion: 'reduce',
  actionTimeout: 20_000,
  screenshot: 'only-on-failure',
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  },
} satisfies PlaywrightTestConfig['use'];

export const appServer = {
  command: `npx sirv "${buildDirectory}/app" --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
  // sirv prefers an inherited PORT to its --port option.
  env: { PORT: APP_PORT },
  url: APP_URL,
};

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: browserOptions,
  webServer: [
    {
      command: `"${buildDirectory}/server" -reset`,
      cwd: 'server',
      env: {
        PORT: API_PORT,
        CONSOLE_DIRECTORY: path.join(__dirname, 'console/dist'),
        DATABASE_URL: getDatabaseUrl(),
        MEDIA_DIRECTORY: path.join(__dirname, 'test-results/media'),
      },
      url: `${API_URL}/healthz`,
      timeout: 180_000,
    },
    appServer,
  ],
});
