import { parseArgs } from 'node:util';
import { enqueueStartupJobs } from '@tickpane/server/jobs/worker';
import { SettingsError } from '@tickpane/server/settingSchemas';
import closeWithGrace from 'close-with-grace';

import { startBundler } from './bundler';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { createDevStack } from './stack';
import { LOOPBACK_HOST } from './standIn';

const APP_PORT = Number(process.env.APP_PORT || 8081);

async function startDevStack(isApiOnly: boolean): Promise<void> {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const stack = await createDevStack({
    databaseUrl: DEV_DATABASE_URL,
    appOrigins: [`http://localhost:${APP_PORT}`, `http://${LOOPBACK_HOST}:${APP_PORT}`],
    environment: process.env,
  });
  const { HOST, PORT } = stack.context.settings;
  stack.jobs.startWorker();
  await enqueueStartupJobs(stack.context);
  await stack.control.listen({ host: LOOPBACK_HOST, port: PORT + 1 });
  await stack.app.listen({ host: HOST, port: PORT });

  const bundler = isApiOnly ? null : startBundler(APP_PORT, PORT);
  const shutdown = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    bundler?.removeAllListeners('exit').kill();
    await stack.close();
  });
  bundler?.once('exit', () => shutdown.close());

  if (bundler) console.log(`App       http://localhost:${APP_PORT}`);
  console.log(`API       http://localhost:${PORT}/openapi.json`);
  console.log(`Controls  http://localhost:${PORT + 1}`);
}

try {
  const { values } = parseArgs({ options: { 'api-only': { type: 'boolean', default: false } } });
  await startDevStack(values['api-only']);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
