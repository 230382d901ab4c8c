import { spawn } from 'node:child_process';
import { once } from 'node:events';

import rootPackage from '../../../package.json';

const START_ARGUMENTS = rootPackage.scripts.start.split(' ').slice(1);
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

/** Runs the built server as `npm start` does, with `environment` as its only settings. */
export function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, START_ARGUMENTS, { env: environment });
  let output = '';
  const appendOutput = (chunk: Buffer) => (output += chunk);
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);
  const exit = once(child, 'close').then(([code]) => ({ code, output }));

  function waitForUrl(): Promise<string> {
    return new Promise((resolve, reject) => {
      child.stdout.on('data', () => {
        const match = LISTENING_PATTERN.exec(output);
        if (match?.[1]) resolve(match[1]);
      });
      exit.then(() => reject(new Error(`The server exited before listening:\n${output}`)));
    });
  }

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  return { pid: child.pid, exit, waitForUrl, sendSignal };
}
