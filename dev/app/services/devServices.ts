import { Platform } from 'react-native';

import { isHttpsUrl } from '@/services/apiUrl';
import { createSystemScheduler } from '@/services/backgroundScheduler/systemScheduler';
import { createDeviceFiles } from '@/services/files/deviceFiles';
import type { Services } from '@/services/registry';
import { createKeychainStorage } from '@/services/secureStorage/keychainStorage';
import { createNativeWidgetHost } from '@/services/widgetHost/nativeWidgetHost';

import { DEV_URLS } from '../control';
import { createBrowserFiles } from './browserFiles';
import { createBrowserSecureStorage } from './browserSecureStorage';
import { createDevClock } from './devClock';
import { createHomeScreenHost } from './homeScreenHost';
import { createLocalBilling } from './localBilling';
import { createLocalPush } from './localPush';
import { createTimerScheduler } from './timerScheduler';

const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+\//;

/** A phone development build keeps its real device services; a browser has stand-ins for them. */
export function createDevServices(): Services {
  const isBrowser = Platform.OS === 'web';
  return {
    apiUrl: DEV_URLS.apiUrl,
    clock: createDevClock(),
    isAllowedLink: (url) => isHttpsUrl(url) || LOOPBACK_URL_PATTERN.test(url),
    billing: createLocalBilling(),
    push: createLocalPush(),
    backgroundScheduler: isBrowser ? createTimerScheduler() : createSystemScheduler(),
    files: isBrowser ? createBrowserFiles() : createDeviceFiles(),
    secureStorage: isBrowser ? createBrowserSecureStorage() : createKeychainStorage(),
    widgetHost: isBrowser ? createHomeScreenHost() : createNativeWidgetHost(),
  };
}
