import { toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import { BrokerageError } from './brokerage';
import { callBrokerage } from './callBrokerage';
import { findCredentials } from './credentials';

interface Revocation {
  readonly id: string;
  readonly externalUserId: string;
  readonly externalConnectionId: string | null;
  /** Null once the user's portfolio data is deleted. */
  readonly userId: string | null;
}

/** Sends due revocations until one fails. A failed one is retried at least hourly, without limit. */
export async function sendDueRevocations(context: ServerContext): Promise<void> {
  for (let item = await claimRevocation(context); item; item = await claimRevocation(context)) {
    try {
      await sendRevocation(context, item);
    } catch (err) {
      const isAlreadyDeleted = err instanceof BrokerageError && err.status === 404;
      if (!isAlreadyDeleted) return context.logger.warn({ err }, 'Brokerage revocation failed');
    }
    await context.database.query('DELETE FROM brokerage_revocations WHERE id = $1', [item.id]);
  }
}

/** Schedules the next attempt before this one starts, so that a crash only delays the retry. */
async function claimRevocation({
  database,
  clock,
}: ServerContext): Promise<Revocation | undefined> {
  const { rows } = await database.query<Revocation>(
    `UPDATE brokerage_revocations revocations
     SET attempt_count = attempt_count + 1,
         next_attempt_at = $1::timestamptz + least(attempt_count * 5 + 1, 60) * interval '1 minute'
     WHERE id = (SELECT id FROM brokerage_revocations WHERE next_attempt_at <= $1
                 ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id, external_user_id AS "externalUserId",
       external_connection_id AS "externalConnectionId",
       (SELECT user_id FROM brokerage_users
        WHERE external_user_id = revocations.external_user_id) AS "userId"`,
    [toInstant(clock.now())],
  );
  return rows[0];
}

async function sendRevocation(context: ServerContext, revocation: Revocation): Promise<void> {
  const { userId, externalUserId, externalConnectionId } = revocation;
  if (!externalConnectionId) return callBrokerage(context, (api) => api.deleteUser(externalUserId));

  // Without credentials, the deletion of the whole user is queued and covers this connection.
  const credentials = userId && (await findCredentials(context, userId));
  if (!credentials) return;
  await callBrokerage(context, (api) => api.deleteConnection(credentials, externalConnectionId));
}
