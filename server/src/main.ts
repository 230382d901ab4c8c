import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { systemClock } from './clock';
import { createContext } from './context';
import { enqueueStartupJobs, SCHEDULES, startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { createServices } from './services';
import { parseSettings } from './settings';
import { SettingsError } from './settingSchemas';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const context = await createContext(settings, createServices(settings, systemClock), logger);
  const app = await buildApp(context);
  const worker = startWorker(context, SCHEDULES);
  await enqueueStartupJobs(context);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    await Promise.all([app.close(), worker.stop()]);
    await context.database.end();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
