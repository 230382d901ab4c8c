import Constants from 'expo-constants';

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[^\s/]+/i.test(url);
}

/** The server address from the build configuration. Throws unless it uses https. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !isHttpsUrl(apiUrl)) {
    throw new Error(`TICKPANE_API_URL must be an https:// URL, received ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl.replace(/\/+$/, '');
}
