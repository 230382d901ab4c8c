import { openBrowserAsync } from 'expo-web-browser';

import { getText } from '@/i18n';
import { getServices } from '@/services/registry';
import { showToast } from '@/stores/toast';

/** Opens `url` in the in-app browser. URLs come from news feeds, so their scheme is checked. */
export async function openLink(url: string): Promise<void> {
  try {
    if (!getServices().isAllowedLink(url)) throw new Error(`URL is not allowed: ${url}`);
    await openBrowserAsync(url);
  } catch {
    showToast({ kind: 'error', message: getText('error.link') });
  }
}

export function openServerPage(path: string): Promise<void> {
  return openLink(getServices().apiUrl + path);
}
