import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const DUPLICATE_DATABASE_CODE = '42P04';

/** Defaults to localhost and to the role that `psql` would use. */
function getDatabaseUrl(databaseName: string): string {
  const defaultRole = encodeURIComponent(process.env.PGUSER || userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgres://${defaultRole}@localhost:5432`);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function connectToServer(): Promise<Client> {
  try {
    const connectionString = getDatabaseUrl(MAINTENANCE_DATABASE_NAME);
    const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}): start it, or set DATABASE_URL, ` +
        'for example to postgres://user:password@localhost:5432',
    );
  }
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = await connectToServer();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Prints one line and exits the process when the PostgreSQL server is unreachable. */
export async function requireDatabaseServer(): Promise<void> {
  try {
    await runMaintenanceStatement('select 1');
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

/** Creates the database on the server at `DATABASE_URL` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  try {
    await runMaintenanceStatement(`create database ${escapeIdentifier(databaseName)}`);
  } catch (error) {
    const isDuplicate = error instanceof DatabaseError && error.code === DUPLICATE_DATABASE_CODE;
    if (!isDuplicate) throw error;
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const identifier = escapeIdentifier(databaseName);
  await runMaintenanceStatement(`drop database if exists ${identifier} with (force)`);
}
