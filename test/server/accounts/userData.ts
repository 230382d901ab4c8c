import { randomUUID } from 'node:crypto';

import { buildAlertRule } from '../../fixtures/alerts';

export async function createAlerts(session, count) {
  for (let index = 0; index < count; index++) {
    await session.sendRequest('POST', '/alerts', { id: randomUUID(), ...buildAlertRule() });
  }
}

export async function listAlertStates(session) {
  const { alerts } = (await session.sendRequest('GET', '/alerts')).json();
  return alerts.map((alert) => alert.state);
}

/** The user's rows in every table that has a `user_id` column, keyed by table. Omits empty ones. */
export async function readUserRows(stack, userId) {
  const { database } = stack.context;
  const { rows: tables } = await database.query(
    `SELECT table_name AS name
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = 'user_id'`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await database.query(
      `SELECT * FROM ${name} AS owned WHERE user_id = $1 ORDER BY owned::text`,
      [userId],
    );
    if (rows.length > 0) rowsByTable[name] = rows;
  }
  return rowsByTable;
}
