import { buildApp } from '@tickpane/server/app';
import type { Clock } from '@tickpane/server/clock';
import { createContext, type ServerContext } from '@tickpane/server/context';
import type { App } from '@tickpane/server/http/validation';
import { createLogger } from '@tickpane/server/logger';
import { createServices, type Services } from '@tickpane/server/services';
import { parseSettings, type Environment } from '@tickpane/server/settings';
import type { DestinationStream } from 'pino';

import { startAccountsStandIn } from './accounts';
import { createDevClock, type DevClock } from './clock';
import { buildControlServer } from './control';
import { createJobRunner, type JobRunner } from './jobRunner';
import { startMarketStandIn } from './market';
import { registerNetworkSwitches } from './networkSwitches';
import { startPushStandIn } from './push';
import { startSnapTradeStandIn } from './snaptrade';
import type { StandIn } from './standIn';

export interface DevStackOptions {
  readonly databaseUrl: string;
  /** Origins from which the app runs in a browser. */
  readonly appOrigins?: string[];
  /** Overrides the stand-ins' settings. An empty value removes a setting. */
  readonly environment?: Environment;
  readonly services?: Partial<Services>;
  readonly logDestination?: DestinationStream;
}

export interface DevStack {
  readonly app: App;
  readonly control: App;
  readonly context: ServerContext;
  readonly clock: DevClock;
  readonly jobs: JobRunner;
  readonly standIns: Awaited<ReturnType<typeof startStandIns>>;
  /** The settings in force, for starting another server process against the same stand-ins. */
  readonly environment: Environment;
  close(): Promise<void>;
}

/** Builds the real server around the stand-ins. Neither `app` nor `control` is listening yet. */
export async function createDevStack(options: DevStackOptions): Promise<DevStack> {
  const { appOrigins = [] } = options;
  const clock = createDevClock();
  const standIns = await startStandIns({ clock, appOrigins });
  const standInList: StandIn[] = Object.values(standIns);

  const environment: Environment = Object.assign(
    { CORS_ORIGINS: appOrigins.join(','), LOG_LEVEL: 'warn' },
    ...standInList.map((standIn) => standIn.environment),
    options.environment,
    { DATABASE_URL: options.databaseUrl },
  );
  const settings = parseSettings(environment);
  const services: Services = Object.assign(
    createServices(settings, clock),
    ...standInList.map((standIn) => standIn.services),
    options.services,
  );
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  const context = await createContext(settings, services, logger);
  const app = await buildApp(context);
  const jobs = createJobRunner(context, clock);

  const control = await buildControlServer(clock, jobs, appOrigins);
  registerNetworkSwitches(control, app);
  for (const standIn of standInList) standIn.registerControls(control, context);

  async function close(): Promise<void> {
    await Promise.all([app.close(), control.close(), jobs.stopWorker()]);
    await Promise.all(standInList.map((standIn) => standIn.close()));
    await context.database.end();
  }

  return { app, control, context, clock, jobs, standIns, environment, close };
}

async function startStandIns(options: { clock: Clock; appOrigins: string[] }) {
  return {
    market: await startMarketStandIn(options),
    accounts: await startAccountsStandIn(options),
    push: await startPushStandIn(options),
    snapTrade: await startSnapTradeStandIn(options),
  };
}
