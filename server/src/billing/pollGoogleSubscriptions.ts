import { toInstant } from '@tickpane/core';
import pLimit from 'p-limit';

import type { ServerContext } from '../context';
import { InvalidReceiptError, type StoreSubscription } from './storeVerifiers';
import { recordSubscription } from './subscriptions';

const BATCH_SIZE = 2000;
const CONCURRENCY = 4;

/** Finds renewals and refunds. A subscription that cannot be fetched is retried by the next run. */
export async function pollGoogleSubscriptions(context: ServerContext): Promise<void> {
  const verifier = context.storeVerifiers.google;
  if (!verifier) return;

  await pLimit(CONCURRENCY).map(await findDueSubscriptions(context), async (saved) => {
    const now = context.clock.now();
    try {
      await recordSubscription(context, await verifier.verifyReceipt(saved.externalId, now));
    } catch (err) {
      if (err instanceof InvalidReceiptError) {
        await recordSubscription(context, { ...saved, state: 'inactive', observedAt: now });
      } else {
        context.logger.warn({ err }, 'Could not poll a Google Play subscription');
      }
    }
  });
}

/** Each subscription is due daily, and at every run from just before its renewal. */
async function findDueSubscriptions(context: ServerContext): Promise<StoreSubscription[]> {
  const { rows } = await context.database.query<StoreSubscription>(
    `SELECT store, external_id AS "externalId", tier, state,
            (extract(epoch FROM expires_at) * 1000)::float8 AS "expiresAt",
            (extract(epoch FROM purchased_at) * 1000)::float8 AS "purchasedAt",
            (extract(epoch FROM observed_at) * 1000)::float8 AS "observedAt"
     FROM subscriptions
     WHERE store = 'google' AND state <> 'replaced' AND (
       observed_at <= $1::timestamptz - interval '24 hours'
       OR (state = 'renewing' AND expires_at <= $1::timestamptz + interval '15 minutes'))
     ORDER BY state = 'inactive', expires_at LIMIT $2`,
    [toInstant(context.clock.now()), BATCH_SIZE],
  );
  return rows;
}
