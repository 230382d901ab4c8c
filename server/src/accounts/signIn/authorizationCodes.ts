import { MINUTE_MS, toInstant } from '@tickpane/core';

import { runWithEntitlementLock } from '../../billing/entitlements';
import type { ServerContext } from '../../context';
import { createSession, deleteSession } from '../authentication';
import { generateToken, hashSecret } from '../secrets';
import { upsertUser } from '../users';
import type { AuthorizationRequest } from './authorizationRequest';
import { mergeGuest } from './mergeGuest';

const CODE_LIFETIME_MS = 2 * MINUTE_MS;

interface AuthorizationGrant {
  readonly code: string;
  readonly code_verifier: string;
  readonly redirect_uri: string;
}

export async function issueAuthorizationCode(
  { database, clock }: ServerContext,
  email: string,
  request: AuthorizationRequest,
): Promise<string> {
  const code = generateToken();
  const expiresAt = toInstant(clock.now() + CODE_LIFETIME_MS);
  await database.query(
    `INSERT INTO authorization_codes (code_hash, email, redirect_uri, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashSecret(code), email, request.redirect_uri, request.code_challenge, expiresAt],
  );
  return code;
}

/**
 * Starts a session for the code's account and merges the guest of `guestToken` into it. Returns
 * null for an invalid grant. Replaying a grant also revokes the session that it started.
 */
export function redeemAuthorizationCode(
  { database, clock }: ServerContext,
  grant: AuthorizationGrant,
  guestToken: string | null,
): Promise<{ userId: string; token: string } | null> {
  const now = clock.now();
  const codeHash = hashSecret(grant.code);
  const codeChallenge = hashSecret(grant.code_verifier).toString('base64url');

  return runWithEntitlementLock(database, async (transaction) => {
    const { rows } = await transaction.query<{ email: string; sessionId: string | null }>(
      `SELECT email, session_id AS "sessionId" FROM authorization_codes
       WHERE code_hash = $1 AND code_challenge = $2 AND redirect_uri = $3 AND expires_at > $4
       FOR UPDATE`,
      [codeHash, codeChallenge, grant.redirect_uri, toInstant(now)],
    );
    const [issued] = rows;
    if (!issued) return null;
    if (issued.sessionId) {
      await deleteSession(transaction, issued.sessionId);
      return null;
    }

    const userId = await upsertUser(transaction, issued.email, now);
    const session = await createSession(transaction, userId, now);
    const account = { id: userId, sessionId: session.id };
    if (guestToken) await mergeGuest(transaction, guestToken, account, now);
    await transaction.query('UPDATE authorization_codes SET session_id = $2 WHERE code_hash = $1', [
      codeHash,
      session.id,
    ]);
    return { userId, token: session.token };
  });
}
