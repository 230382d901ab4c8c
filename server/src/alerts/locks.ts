import type { Transaction } from '../database/pool';

const LOCK_KEY_SQL = "hashtext('tickpane:alerts')";

/** Held by a check. Two unserialized checks lock the same rows in different orders and deadlock. */
export async function acquireExclusiveAlertLock(transaction: Transaction): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(${LOCK_KEY_SQL})`);
}

/** Held while one user's alerts change, so that the change falls entirely between two checks. */
export async function acquireSharedAlertLock(transaction: Transaction): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock_shared(${LOCK_KEY_SQL})`);
}
