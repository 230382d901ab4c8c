import { getApiUrl, isHttpsUrl } from './apiUrl';
import { createSystemScheduler } from './backgroundScheduler/systemScheduler';
import { createStoreBilling } from './billing/storeBilling';
import { createDeviceFiles } from './files/deviceFiles';
import { createDevicePush } from './push/devicePush';
import type { Services } from './registry';
import { createKeychainStorage } from './secureStorage/keychainStorage';
import { createNativeWidgetHost } from './widgetHost/nativeWidgetHost';

export function createProductionServices(): Services {
  return {
    apiUrl: getApiUrl(),
    clock: Date,
    isAllowedLink: isHttpsUrl,
    backgroundScheduler: createSystemScheduler(),
    billing: createStoreBilling(),
    files: createDeviceFiles(),
    push: createDevicePush(),
    secureStorage: createKeychainStorage(),
    widgetHost: createNativeWidgetHost(),
  };
}
