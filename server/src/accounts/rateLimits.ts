import { normalizeIP } from '@fastify/rate-limit';
import { HOUR_MS, MINUTE_MS, toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { hashSecret } from './secrets';

interface RateLimit {
  readonly key: string;
  readonly maxRequests: number;
  readonly windowMs: number;
}

/** An hourly limit on `action` for one IPv4 address or IPv6 /64. */
export function defineClientLimit(action: string, ip: string, maxRequests: number): RateLimit {
  return { key: `${action}:client:${normalizeIP(ip)}`, maxRequests, windowMs: HOUR_MS };
}

/** Counts a request against every limit, or throws 429 and counts it against none. */
export function consumeRateLimits(
  { database, clock }: ServerContext,
  limits: readonly RateLimit[],
): Promise<void> {
  const now = clock.now();
  return runInTransaction(database, async (transaction) => {
    for (const { key, maxRequests, windowMs } of limits) {
      const { rows } = await transaction.query<{ requestCount: number; resetsAt: Date }>(
        `INSERT INTO rate_limit_counters AS counter (key_hash, request_count, resets_at)
         VALUES ($1, 1, $3)
         ON CONFLICT (key_hash) DO UPDATE SET
           request_count = CASE WHEN counter.resets_at > $2 THEN counter.request_count + 1 ELSE 1 END,
           resets_at = CASE WHEN counter.resets_at > $2 THEN counter.resets_at ELSE $3 END
         RETURNING request_count AS "requestCount", resets_at AS "resetsAt"`,
        [hashSecret(key), toInstant(now), toInstant(now + windowMs)],
      );
      const [counter] = rows;
      if (counter && counter.requestCount > maxRequests) {
        const delay = formatDelay(counter.resetsAt.getTime() - now);
        throw new HttpError(429, 'rate_limited', `Too many requests. Try again ${delay}.`);
      }
    }
  });
}

/** Undoes `consumeRateLimits` for a request that failed through no fault of the user. */
export async function refundRateLimits(
  database: Queryable,
  limits: readonly RateLimit[],
): Promise<void> {
  for (const { key } of limits) {
    await database.query(
      'UPDATE rate_limit_counters SET request_count = request_count - 1 WHERE key_hash = $1',
      [hashSecret(key)],
    );
  }
}

function formatDelay(delayMs: number): string {
  const formatter = new Intl.RelativeTimeFormat('en');
  return delayMs > HOUR_MS
    ? formatter.format(Math.ceil(delayMs / HOUR_MS), 'hour')
    : formatter.format(Math.ceil(delayMs / MINUTE_MS), 'minute');
}
