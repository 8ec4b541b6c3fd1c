import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import type { Tables } from './tables';
import { SECOND_MS } from '../../core/time/durations';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

/** Shorter than the app's 10 s request timeout, so that an outage yields an error response. */
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

export function createPool(databaseUrl: string, log: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // The pool replaces a lost connection itself, but an unhandled `error` event ends the process.
  const logConnectionError = (error: Error): void =>
    log.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function openDatabase(databaseUrl: string, log: FastifyBaseLogger): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool: createPool(databaseUrl, log) }) });
}
