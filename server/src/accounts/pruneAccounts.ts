import { toInstant } from '@tickpane/core';

import type { ServerContext } from '../context';
import { deleteExpiredSessions } from './authentication';

const EXPIRED_ROW_DELETIONS = [
  // An expired challenge is kept for a while, so that its page can still offer a new code.
  "DELETE FROM email_challenges WHERE sent_at < $1::timestamptz - interval '1 hour'",
  'DELETE FROM authorization_codes WHERE expires_at <= $1',
  'DELETE FROM rate_limit_counters WHERE resets_at <= $1',
];

export async function pruneAccounts({ database, clock }: ServerContext): Promise<void> {
  for (const sql of EXPIRED_ROW_DELETIONS) await database.query(sql, [toInstant(clock.now())]);
  await deleteExpiredSessions(database, clock.now());

  // A guest whose phone can still receive alerts is not abandoned, even if the app stays closed.
  await database.query(
    `DELETE FROM users WHERE email IS NULL
       AND NOT EXISTS (
         SELECT FROM sessions
         WHERE user_id = users.id AND last_used_at > $1::timestamptz - interval '180 days')
       AND NOT EXISTS (SELECT FROM alerts JOIN push_tokens USING (user_id) WHERE user_id = users.id)`,
    [toInstant(clock.now())],
  );
}
