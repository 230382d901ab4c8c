import type { Clock } from '@tickpane/server/clock';

import type { StandIn } from '../standIn';
import { registerLoginControls } from './loginControls';

export async function startAccountsStandIn(_options: {
  clock: Clock;
  appOrigins: string[];
}): Promise<StandIn> {
  return { registerControls: registerLoginControls, async close() {} };
}
