import type { Page, Route } from '@playwright/test';

import { API_URL, APP_URL } from './environment';

/** A page that has the app's storage but does not start the app. */
export const STATIC_FILE_PATH = '/metadata.json';

type RestoreRequests = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathPrefix: string,
  handleRoute: (route: Route) => unknown,
): Promise<RestoreRequests> {
  const matchesUrl = (url: URL) => url.origin === API_URL && url.pathname.startsWith(pathPrefix);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Leaves API requests under `pathPrefix` unanswered, for a loading state, until the result is called. */
export function stallRequests(page: Page, pathPrefix: string): Promise<RestoreRequests> {
  return interceptRequests(page, pathPrefix, () => {});
}

/** Answers API requests under `pathPrefix` with `status`, for an error state, until the result is called. */
export function failRequests(page: Page, pathPrefix: string, status = 500): Promise<RestoreRequests> {
  const json = { code: 'injected_failure', message: 'Something went wrong. Please try again.', fields: {} };
  return interceptRequests(page, pathPrefix, (route) => route.fulfill({ status, json }));
}

/** Disconnects the page. The app's own files still load, as they do on a phone, so `page.reload()` restarts it. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${APP_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ body, contentType: response.headers.get('content-type') ?? undefined });
  });
  // Chromium counts a fulfilled page as a public site, which needs this permission to call the local server.
  await page.context().grantPermissions(['local-network-access'], { origin: APP_URL });
  await page.context().setOffline(true);
}

/** Reconnects the page. */
export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Restarts the app without its stored queries, so that a loading or error state is not covered by cached data. */
export async function reloadWithoutCache(page: Page): Promise<void> {
  const url = page.url();
  // Leaving the app first keeps it from storing a late response.
  await page.goto(STATIC_FILE_PATH);
  await page.evaluate(() => {
    const queryKeys = Object.keys(localStorage).filter((key) => key.includes('/queries/'));
    queryKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.goto(url);
}
