import type { FastifyBaseLogger } from 'fastify';
import { type Migration, Migrator } from 'kysely';

import { openDatabase } from './database';
import { accountsMigration } from './migrations/accounts';
import { boatsMigration } from './migrations/boats';
import { conditionsMigration } from './migrations/conditions';
import { favoritesMigration } from './migrations/favorites';
import { subscriptionsMigration } from './migrations/subscriptions';
import { tripsMigration } from './migrations/trips';
import { HOUR_MS } from '../../core/time/durations';

const MIGRATION_TIMEOUT_MS = HOUR_MS;

/** Applied in key order. Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accountsMigration,
  '0002_boats': boatsMigration,
  '0003_favorites': favoritesMigration,
  '0004_conditions': conditionsMigration,
  '0005_subscriptions': subscriptionsMigration,
  '0006_trips': tripsMigration,
};

/** Safe to call from several servers at once: the migrator holds an advisory lock. */
export async function migrateDatabase(databaseUrl: string, log: FastifyBaseLogger): Promise<void> {
  const db = openDatabase(databaseUrl, log, MIGRATION_TIMEOUT_MS);
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}
