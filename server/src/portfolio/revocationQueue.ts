import type { Queryable } from '../database/pool';
import { enqueueJob } from '../jobs/queue';

export const REVOCATION_JOB = 'revoke-brokerage-access';

/** Queues the deletion of one connection, or of the whole user if `externalConnectionId` is null. */
export async function queueRevocation(
  database: Queryable,
  externalUserId: string,
  externalConnectionId: string | null,
): Promise<void> {
  await database.query(
    'INSERT INTO brokerage_revocations (external_user_id, external_connection_id) VALUES ($1, $2)',
    [externalUserId, externalConnectionId],
  );
  await enqueueJob(database, REVOCATION_JOB, {}, { maxAttempts: 1 });
}
