import type { Clock } from '@tickpane/server/clock';

import { LOOPBACK_HOST, type StandIn } from '../standIn';
import { registerMarketControls } from './controls';
import { buildGateway } from './gateway';
import { createSimulation, type Simulation } from './simulation';

interface MarketStandIn extends StandIn {
  readonly simulation: Simulation;
  /** The number of requests so far to a gateway route, such as `quotes` or `chart`. */
  getRequestCount(route: string): number;
}

export async function startMarketStandIn({ clock }: { clock: Clock }): Promise<MarketStandIn> {
  const simulation = createSimulation(() => clock.now());
  const switches = { outage: false };
  const requestCounts = new Map<string, number>();
  const getRequestCount = (route: string): number => requestCounts.get(route) ?? 0;
  let articleOrigin = '';

  const gateway = buildGateway({
    simulation,
    clock,
    switches,
    getArticleOrigin: () => articleOrigin,
    onRequest: (route) => requestCounts.set(route, getRequestCount(route) + 1),
  });

  return {
    simulation,
    getRequestCount,
    environment: { MARKET_DATA_URL: await gateway.listen({ host: LOOPBACK_HOST, port: 0 }) },
    registerControls(control, { market, settings }) {
      registerMarketControls(control, market, simulation, switches);
      // Articles are on the control server, whose port survives a restart, since digests link to them.
      articleOrigin = `http://${LOOPBACK_HOST}:${settings.PORT + 1}`;
      control.addHook('onListen', async () => {
        articleOrigin = control.listeningOrigin;
      });
    },
    close: () => gateway.close(),
  };
}
