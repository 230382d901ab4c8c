import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { startConnectivityMonitor } from '@/lib/connectivity';
import { startPortfolioCleanup } from '@/lib/portfolio/cleanup';
import { startBackgroundRefresh } from '@/lib/refresh/backgroundRefresh';
import { installServices, type Services } from '@/services/registry';
import { startWidgetPublishing } from '@/widgets/publishing';

const routes = require.context('./app', true, /\.tsx?$/);

/**
 * Call at module scope of the entry file: a background launch evaluates that file and mounts no
 * view. `Shell` wraps the whole app.
 */
export function startApp(
  services: Services,
  Shell: ComponentType<PropsWithChildren> = Fragment,
): void {
  installServices(services);
  startConnectivityMonitor(services.apiUrl);
  startPortfolioCleanup();
  void startWidgetPublishing();
  startBackgroundRefresh();

  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Shell>
      <ExpoRoot context={routes} />
    </Shell>
  ));
}
