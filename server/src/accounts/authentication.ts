import { DAY_MS, hasFeature, toInstant, type PaidFeature, type Tier } from '@tickpane/core';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { generateToken, hashSecret } from './secrets';

/** The `security` value in the schema of a route that needs a session. */
export const SESSION_SECURITY = [{ session: [] }];

/** A guest cannot sign in again, so only an account's sessions expire. `$1` is the time. */
const SESSION_EXPIRED_SQL = `(users.email IS NOT NULL AND (
  sessions.last_used_at <= $1::timestamptz - interval '180 days'
  OR sessions.created_at <= $1::timestamptz - interval '365 days'))`;

export interface SessionUser {
  readonly id: string;
  readonly sessionId: string;
  /** Null for a guest. */
  readonly email: string | null;
  /** The tier in force now. */
  readonly tier: Tier;
}

type AccountUser = SessionUser & { readonly email: string };
type AuthenticatedRequest = Pick<FastifyRequest, 'headers'>;

export async function createSession(
  database: Queryable,
  userId: string,
  now: number,
): Promise<{ id: string; token: string }> {
  const token = generateToken();
  const id = crypto.randomUUID();
  await database.query(
    `INSERT INTO sessions (id, token_hash, user_id, created_at, last_used_at)
     VALUES ($1, $2, $3, $4, $4)`,
    [id, hashSecret(token), userId, toInstant(now)],
  );
  return { id, token };
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredSessions(database: Queryable, now: number): Promise<void> {
  await database.query(
    `DELETE FROM sessions USING users WHERE users.id = sessions.user_id AND ${SESSION_EXPIRED_SQL}`,
    [toInstant(now)],
  );
}

export async function findSessionUser(
  database: Queryable,
  token: string,
  now: number,
): Promise<SessionUser | null> {
  const { rows } = await database.query<SessionUser & { lastUsedAt: Date }>(
    `SELECT users.id, users.email, get_effective_tier(users, $1) AS tier,
            sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $2 AND NOT ${SESSION_EXPIRED_SQL}`,
    [toInstant(now), hashSecret(token)],
  );
  if (!rows[0]) return null;

  const { lastUsedAt, ...user } = rows[0];
  // Updated at most daily, so that an ordinary request costs no write.
  if (now - lastUsedAt.getTime() > DAY_MS) {
    await database.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [
      user.sessionId,
      toInstant(now),
    ]);
  }
  return user;
}

export function getBearerToken(request: AuthenticatedRequest): string | null {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? null;
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Your session has ended. Sign in again.');
}

/** Accepts a guest or an account. Throws 401 otherwise. */
export async function requireUser(
  { database, clock }: ServerContext,
  request: AuthenticatedRequest,
): Promise<SessionUser> {
  const token = getBearerToken(request);
  const user = token ? await findSessionUser(database, token, clock.now()) : null;
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Accepts an account of any tier. Throws 409 `sign_in_required` for a guest. */
export async function requireAccount(
  context: ServerContext,
  request: AuthenticatedRequest,
): Promise<AccountUser> {
  const user = await requireUser(context, request);
  assertAccount(user);
  return user;
}

/** Accepts an account whose tier includes `feature`. Throws 403 `tier_required` below that tier. */
export async function requireFeature(
  context: ServerContext,
  request: AuthenticatedRequest,
  feature: PaidFeature,
): Promise<SessionUser> {
  const user = await requireUser(context, request);
  if (!hasFeature(user.tier, feature)) {
    throw new HttpError(403, 'tier_required', 'This feature needs a higher plan.');
  }
  assertAccount(user);
  return user;
}

function assertAccount(user: SessionUser): asserts user is AccountUser {
  if (user.email === null) throw new HttpError(409, 'sign_in_required', 'Sign in to use this.');
}
