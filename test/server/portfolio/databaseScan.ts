import type { DevStack } from '../../../dev/server/stack';

/** The tables, the job queue's included, in which a text or bytea value contains any of `texts`. */
export async function findTablesContaining({ context: { database } }: DevStack, texts: string[]) {
  const patterns = texts.flatMap((text) => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
  const { rows: tables } = await database.query(
    "SELECT schemaname, tablename FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')",
  );
  const matchingTables = [];
  for (const { schemaname, tablename } of tables) {
    const sql = `SELECT FROM ${schemaname}.${tablename} record WHERE record::text LIKE ANY($1)`;
    if ((await database.query(sql, [patterns])).rowCount > 0) matchingTables.push(tablename);
  }
  return matchingTables;
}
