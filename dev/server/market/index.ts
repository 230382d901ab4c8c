import type { Clock } from '@tickpane/server/clock';

import type { StandIn } from '../standIn';

export async function startMarketStandIn(_options: {
  clock: Clock;
  appOrigins: string[];
}): Promise<StandIn> {
  return { registerControls() {}, async close() {} };
}
