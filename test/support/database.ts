import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { dropDatabase, ensureDatabase } from '../../dev/database';

/** Creates an empty database with a unique name. */
export async function createTestDatabase() {
  const name = `ramp_call_test_${randomBytes(8).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Returns every row of every table as text, including the job queue's, keyed by table name. */
export async function dumpTables(databaseUrl: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const tables = await client.query<{ name: string }>(`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema') order by name`);
    const rowsByTable: Record<string, string[]> = {};
    for (const { name } of tables.rows) {
      const { rows } = await client.query(`select t::text as text from ${name} t order by 1`);
      rowsByTable[name] = rows.map((row) => row.text);
    }
    return rowsByTable;
  } finally {
    await client.end();
  }
}

/** Returns the names of the tables in which a row contains any of `texts`. */
export async function findTablesContaining(databaseUrl: string, texts: string[]) {
  return Object.entries(await dumpTables(databaseUrl))
    .filter(([, rows]) => rows.some((row) => texts.some((text) => row.includes(text))))
    .map(([name]) => name);
}
