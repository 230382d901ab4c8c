import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

export const resolveModule = createRequire(import.meta.url).resolve;

export function runNodeScript(
  scriptArguments: string[],
  cwd = PROJECT_DIRECTORY,
  environment = {},
) {
  return promisify(execFile)(process.execPath, scriptArguments, {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TICKPANE_API_URL: 'https://api.tickpane.example',
      ...environment,
    },
  });
}

export function runExpo(command: string, cwd?: string, environment?: object) {
  return runNodeScript([resolveModule('expo/bin/cli'), ...command.split(' ')], cwd, environment);
}
