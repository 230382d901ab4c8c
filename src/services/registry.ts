import type { BackgroundScheduler } from './backgroundScheduler/backgroundScheduler';
import type { Billing } from './billing/billing';
import type { Files } from './files/files';
import type { Push } from './push/push';
import type { SecureStorage } from './secureStorage/secureStorage';
import type { WidgetHost } from './widgetHost/widgetHost';

/** Everything that the entry point supplies to the app. */
export interface Services {
  readonly apiUrl: string;
  readonly clock: { now(): number };
  readonly isAllowedLink: (url: string) => boolean;
  readonly backgroundScheduler: BackgroundScheduler;
  readonly billing: Billing;
  readonly files: Files;
  readonly push: Push;
  readonly secureStorage: SecureStorage;
  readonly widgetHost: WidgetHost;
}

// Module state instead of React context, because background tasks run with no component mounted.
let installedServices: Services | null = null;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices() was called before startApp(services)');
  return installedServices;
}
