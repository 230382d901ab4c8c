import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Metro for the dev entry, serving both the browser and phone development builds. */
export function startBundler(appPort: number, apiPort: number): ChildProcess {
  const cliArguments = ['start', '--web', '--dev-client', '--localhost', '--port', `${appPort}`];
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
      EXPO_PUBLIC_CONTROL_URL: `http://localhost:${apiPort + 1}`,
      ...process.env,
    },
  });
}
