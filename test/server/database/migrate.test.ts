import { migrateDatabase } from '@tickpane/server/database/migrate';
import { expect, it } from 'vitest';

import { setUpIsolatedStack } from '../support/testStack';

const stack = setUpIsolatedStack();
const migrateAgain = () => migrateDatabase(stack.context.database, stack.context.logger);

it('refuses a database that a newer server has migrated', async () => {
  await stack.context.database.query('INSERT INTO schema_version (version) VALUES (999)');
  await expect(migrateAgain()).rejects.toThrow('schema version 999 is newer');
});

it('refuses a database whose applied migration has changed', async () => {
  await stack.context.database.query("UPDATE schema_version SET md5 = 'changed' WHERE version = 1");
  await expect(migrateAgain()).rejects.toThrow('checksum');
});
