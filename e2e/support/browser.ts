import { execSync } from 'node:child_process';

const FIND_CHROMIUM_COMMAND =
  'command -v chromium || command -v chromium-browser || command -v google-chrome || true';

function findChromium(): string {
  const path = process.env.CHROMIUM_PATH || execSync(FIND_CHROMIUM_COMMAND).toString().trim();
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

/** Shows the app alone. */
export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Shows the app beside the dev home screen and the control panel. */
export const DESKTOP_VIEWPORT = { width: 1280, height: 920 };
