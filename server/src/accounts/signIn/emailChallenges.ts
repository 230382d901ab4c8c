import { randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from '@tickpane/core';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/pool';
import { HttpError } from '../../http/errors';
import type { MailMessage } from '../mailer';
import { consumeRateLimits, defineClientLimit, refundRateLimits } from '../rateLimits';
import { generateToken, hashSecret } from '../secrets';
import type { AuthorizationRequest } from './authorizationRequest';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_CLIENT_PER_HOUR = 30;
const MAX_CODES_PER_EMAIL_PER_HOUR = 5;
const MAX_CODES_PER_EMAIL_PER_DAY = 10;

/** What the owner of `email` asked for: a sign-in, or account deletion if `authorization` is null. */
export interface ChallengeRequest {
  readonly email: string;
  readonly authorization: AuthorizationRequest | null;
}

export interface EmailChallenge extends ChallengeRequest {
  /** Held only by the browser that asked for the code. */
  readonly token: string;
  readonly sentAt: Date;
}

/** Emails a new code and returns the challenge's token. It never looks at who has an account. */
export async function startChallenge(
  context: ServerContext,
  request: ChallengeRequest,
  clientIp: string,
): Promise<string> {
  const { database, mailer, logger, clock } = context;
  if (!mailer) throw new HttpError(503, 'mail_unavailable', 'Sign-in is unavailable right now.');

  const { email, authorization } = request;
  const clientLimit = defineClientLimit('code', clientIp, MAX_CODES_PER_CLIENT_PER_HOUR);
  const emailLimits = [
    { key: `code:daily:${email}`, maxRequests: MAX_CODES_PER_EMAIL_PER_DAY, windowMs: DAY_MS },
    { key: `code:hourly:${email}`, maxRequests: MAX_CODES_PER_EMAIL_PER_HOUR, windowMs: HOUR_MS },
  ];
  await consumeRateLimits(context, [clientLimit, ...emailLimits]);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await mailer.sendMail(composeCodeMessage(request, code));
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    const { code: smtpCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.warn({ smtpCode, responseCode }, 'Could not send a code');
    await refundRateLimits(database, emailLimits);
    throw new HttpError(
      503,
      'mail_unavailable',
      'We couldn’t send the email. Check the address, or try again in a minute.',
    );
  }

  const token = generateToken();
  await database.query(
    `INSERT INTO email_challenges (token_hash, code_hash, email, authorization_request, sent_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashSecret(token), hashCode(token, code), email, authorization, toInstant(clock.now())],
  );
  return token;
}

export async function requireChallenge(
  database: Queryable,
  token: string,
): Promise<EmailChallenge> {
  const { rows } = await database.query<Omit<EmailChallenge, 'token'>>(
    `SELECT email, authorization_request AS "authorization", sent_at AS "sentAt"
     FROM email_challenges WHERE token_hash = $1`,
    [hashSecret(token)],
  );
  if (!rows[0]) throw createChallengeGoneError();
  return { ...rows[0], token };
}

/** Returns false if another request deleted the challenge first. */
export async function deleteChallenge(database: Queryable, token: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM email_challenges WHERE token_hash = $1', [
    hashSecret(token),
  ]);
  return rowCount === 1;
}

/** Consumes the challenge if `code` is correct. Throws 422 with the reason otherwise. */
export async function completeChallenge(
  { database, clock }: ServerContext,
  { token, sentAt }: EmailChallenge,
  code: string,
): Promise<void> {
  if (clock.now() - sentAt.getTime() >= CODE_LIFETIME_MINUTES * MINUTE_MS) {
    throw new HttpError(422, 'code_expired', 'That code has expired. Ask for a new one.');
  }
  // One statement counts and compares, so concurrent guesses cannot exceed the limit.
  const { rows } = await database.query<{ isCorrect: boolean; hasAttemptsLeft: boolean }>(
    `UPDATE email_challenges SET attempt_count = attempt_count + 1
     WHERE token_hash = $1 AND attempt_count < $3
     RETURNING code_hash = $2 AS "isCorrect", attempt_count < $3 AS "hasAttemptsLeft"`,
    [hashSecret(token), hashCode(token, code), MAX_ATTEMPTS_PER_CODE],
  );
  if (!rows[0]?.isCorrect) {
    const message = rows[0]?.hasAttemptsLeft
      ? 'That code isn’t right. Check it and try again.'
      : 'Too many wrong tries. Ask for a new code.';
    throw new HttpError(422, 'code_incorrect', message);
  }
  if (!(await deleteChallenge(database, token))) throw createChallengeGoneError();
}

export function getResendDelaySeconds({ sentAt }: EmailChallenge, now: number): number {
  return Math.max(0, Math.ceil((sentAt.getTime() + RESEND_DELAY_MS - now) / SECOND_MS));
}

/** Salted with the token, which is not stored: a million codes are otherwise easy to enumerate. */
function hashCode(token: string, code: string): Buffer {
  return hashSecret(`${token}:${code}`);
}

function createChallengeGoneError(): HttpError {
  return new HttpError(410, 'challenge_gone', 'This page has expired.');
}

function composeCodeMessage({ email, authorization }: ChallengeRequest, code: string): MailMessage {
  const purpose = authorization ? 'sign in to Tickpane' : 'delete your Tickpane account';
  return {
    to: email,
    subject: `${code} is your code to ${purpose}`,
    text: [
      `Enter this code to ${purpose}:`,
      code,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}
