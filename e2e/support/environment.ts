import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first: unlike the full browser, it builds no window UI for each context.
const BROWSER_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_BROWSER_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const API_PORT = process.env.E2E_API_PORT ?? '8180';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

/** Returns the URL of the flows' own database, which each run drops, on the server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/sepal_flows_${API_PORT}`;
  return url.toString();
}

/** Returns CHROMIUM_PATH, or else the path of an installed Chromium or Chrome. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = BROWSER_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = [...candidates, ...MACOS_BROWSER_PATHS].find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its executable');
  return executablePath;
}
