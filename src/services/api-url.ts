let apiUrl: string | undefined;

/** Sets the server's address, such as `https://api.example.com`. It runs once, before the first render. */
export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/+$/, '');
}

/** Returns the server's address, without a trailing slash. */
export function getApiUrl(): string {
  if (!apiUrl) throw new Error('getApiUrl was called before setApiUrl');
  return apiUrl;
}

/** Makes a URL from an API response, such as `/media/…`, absolute. A URL with a scheme is returned as it is. */
export function resolveApiUrl(relativeUrl: string): string {
  return relativeUrl.startsWith('/') ? getApiUrl() + relativeUrl : relativeUrl;
}
