import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolClient } from 'pg';

import type { Tables } from './tables';
import { SECOND_MS } from '../../core/time/durations';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

// Both are shorter than the app's 10 s request timeout, so an outage yields an error response.
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const QUERY_TIMEOUT_MS = 8 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

/**
 * Closes a connection that is checked out for over `timeoutMs`, which rejects its query. The
 * driver's `query_timeout` would return it to the pool with its transaction still open.
 */
function closeStalledConnections(pool: Pool, timeoutMs: number): void {
  const timers = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => {
      // The job runner keeps one connection checked out to listen for new jobs.
      if (client.listenerCount('notification') === 0) void client.end();
    }, timeoutMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

/** `timeoutMs` limits each query and each transaction. */
export function createPool(
  databaseUrl: string,
  log: FastifyBaseLogger,
  timeoutMs = QUERY_TIMEOUT_MS,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // These make PostgreSQL release the locks of a connection that it has not noticed is lost.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });
  closeStalledConnections(pool, timeoutMs);
  // The pool replaces a lost connection itself, but an unhandled `error` event ends the process.
  const logConnectionError = (error: Error): void =>
    log.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function openDatabase(
  databaseUrl: string,
  log: FastifyBaseLogger,
  timeoutMs?: number,
): Database {
  const pool = createPool(databaseUrl, log, timeoutMs);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
