import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { ServerContext } from '../context';
import type { ServerSettings } from '../settings';
import type { BrokerageCredentials } from './brokerage';
import { callBrokerage } from './callBrokerage';
import { queueRevocation } from './revocationQueue';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export async function findCredentials(
  { database, settings }: ServerContext,
  userId: string,
): Promise<BrokerageCredentials | null> {
  const { rows } = await database.query<{ id: string; secret: Buffer }>(
    `SELECT external_user_id AS id, encrypted_secret AS secret
     FROM brokerage_users WHERE user_id = $1`,
    [userId],
  );
  const [row] = rows;
  return row ? { userId: row.id, userSecret: decryptSecret(settings, userId, row.secret) } : null;
}

/** Registers the user at SnapTrade unless a registration exists. */
export async function ensureCredentials(
  context: ServerContext,
  userId: string,
): Promise<BrokerageCredentials> {
  const existing = await findCredentials(context, userId);
  if (existing) return existing;

  // A random id tells SnapTrade nothing and cannot collide with one that it is still deleting.
  const externalUserId = randomUUID();
  const secret = await callBrokerage(context, (api) => api.registerUser(externalUserId));
  const { rowCount } = await context.database.query(
    `INSERT INTO brokerage_users (user_id, external_user_id, encrypted_secret)
     VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
    [userId, externalUserId, encryptSecret(context.settings, userId, secret)],
  );
  if (rowCount === 1) return { userId: externalUserId, userSecret: secret };

  // A concurrent request registered first.
  await queueRevocation(context.database, externalUserId, null);
  return ensureCredentials(context, userId);
}

/** `userId` is authenticated data, so a secret copied to another user's row fails to decrypt. */
function encryptSecret(settings: ServerSettings, userId: string, secret: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, getKey(settings), iv).setAAD(Buffer.from(userId));
  return Buffer.concat([iv, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
}

function decryptSecret(settings: ServerSettings, userId: string, encrypted: Buffer): string {
  const decipher = createDecipheriv(CIPHER, getKey(settings), encrypted.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(userId))
    .setAuthTag(encrypted.subarray(-TAG_BYTES));
  const ciphertext = encrypted.subarray(IV_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

function getKey(settings: ServerSettings): Buffer {
  return Buffer.from(settings.BROKERAGE_ENCRYPTION_KEY ?? '', 'hex');
}
