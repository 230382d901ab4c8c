import type { PushToken } from '@tickpane/core';

import type { SessionUser } from '../accounts/authentication';
import { runInTransaction, type Database, type Transaction } from '../database/pool';

/** A session has one token, and a token belongs to the session that registered it last. */
export async function registerPushToken(
  database: Database,
  { sessionId }: SessionUser,
  { token, platform }: PushToken,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await transaction.query('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [sessionId]);
    await transaction.query('DELETE FROM push_tokens WHERE session_id = $1', [sessionId]);
    await transaction.query(
      `INSERT INTO push_tokens (token, platform, user_id, session_id)
       SELECT $2, $3, user_id, id FROM sessions WHERE id = $1
       ON CONFLICT (token) DO UPDATE
       SET platform = $3, user_id = excluded.user_id, session_id = excluded.session_id`,
      [sessionId, token, platform],
    );
  });
}

/** Gives a guest's push token to the session that replaces the guest on its device. */
export async function movePushToken(
  transaction: Transaction,
  guestId: string,
  account: Pick<SessionUser, 'id' | 'sessionId'>,
): Promise<void> {
  await transaction.query(
    'UPDATE push_tokens SET user_id = $2, session_id = $3 WHERE user_id = $1',
    [guestId, account.id, account.sessionId],
  );
}
