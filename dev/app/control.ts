import { create } from 'axios';

/** The reply to `GET /clock`. */
export interface ClockState {
  readonly now: string;
  readonly isFrozen: boolean;
}

interface DevStackUrls {
  readonly apiUrl: string;
  readonly controlUrl: string;
}

declare global {
  /** Set by browser tests, which share one bundle between servers on different ports. */
  var TICKPANE_DEV_URLS: DevStackUrls | undefined;
}

export const DEV_URLS: DevStackUrls = globalThis.TICKPANE_DEV_URLS ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4100',
  controlUrl: process.env.EXPO_PUBLIC_CONTROL_URL ?? 'http://localhost:4101',
};

export const controlClient = create({ baseURL: DEV_URLS.controlUrl, timeout: 30_000 });
