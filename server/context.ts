import type { FastifyBaseLogger } from 'fastify';

import type { ConditionsService } from './conditions/conditionsService';
import type { Database } from './db/database';
import type { Settings } from './settings';
import type { CatalogIndex } from '../core/catalog/catalogIndex';
import type { Instant } from '../core/schemas/primitives';

/** The source of time for every expiry and cache age. */
export interface Clock {
  now(): Instant;
}

export interface ServerContext {
  settings: Settings;
  clock: Clock;
  db: Database;
  log: FastifyBaseLogger;
  catalog: CatalogIndex;
  conditions: ConditionsService;
}
