import { SECOND_MS } from '@tickpane/core';
import * as v from 'valibot';

import type { ServerSettings } from '../../settings';
import { RateLimitError } from '../marketData';

/** The vendor's own 429 has no Retry-After header. */
const DEFAULT_RETRY_AFTER_SECONDS = 30;
const MAX_RETRY_AFTER_SECONDS = 300;

/** Calls `GET /v2/{path}` and validates the reply. Resolves to null for a 404. */
export type RequestGateway = <Body>(
  schema: v.GenericSchema<unknown, Body>,
  path: readonly [route: string, symbol?: string],
  query?: Record<string, string>,
) => Promise<Body | null>;

export function createGatewayClient(settings: ServerSettings): RequestGateway {
  const baseUrl = settings.MARKET_DATA_URL.replace(/\/$/, '');

  return async (schema, [route, symbol], query) => {
    const path = symbol === undefined ? route : `${route}/${encodeURIComponent(symbol)}`;
    const response = await fetch(`${baseUrl}/v2/${path}?${new URLSearchParams(query)}`, {
      signal: AbortSignal.timeout(settings.MARKET_DATA_TIMEOUT_MS),
    });
    const json = await response.text();
    if (response.status === 404) return null;
    if (response.status === 429) throw new RateLimitError(getRetryAfterMs(response));
    if (!response.ok) throw new Error(`Gateway route /${route} returned ${response.status}`);

    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    if (!result.success) throw new Error(`Gateway route /${route} returned an invalid body`);
    return result.output;
  };
}

function getRetryAfterMs(response: Response): number {
  const seconds = Number(response.headers.get('retry-after')) || DEFAULT_RETRY_AFTER_SECONDS;
  return Math.min(seconds, MAX_RETRY_AFTER_SECONDS) * SECOND_MS;
}
