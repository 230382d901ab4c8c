import { randomBytes } from 'node:crypto';
import { addDefaultUser } from '@tickpane/server/database/pool';
import { SettingsError } from '@tickpane/server/settingSchemas';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/tickpane_dev';

export interface TemporaryDatabase {
  readonly url: string;
  drop(): Promise<void>;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) {
      const { message, code } = error as NodeJS.ErrnoException;
      throw new SettingsError(
        `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
      );
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    await runStatement(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `tickpane_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  const maintenanceUrl = replaceDatabaseName(url, 'postgres');
  return { url, drop: () => runStatement(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client(addDefaultUser(databaseUrl));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}
