import type { FastifyBaseLogger } from 'fastify';

import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { ConditionsService } from './conditions/conditionsService';
import type { Database } from './db/database';
import type { Settings } from './settings';
import type { PushSender } from './trips/pushSender';
import type { CatalogIndex } from '../core/catalog/catalogIndex';
import type { Instant } from '../core/schemas/primitives';

/** The source of time for every expiry and cache age. */
export interface Clock {
  now(): Instant;
}

/** What an entry point hands to the server. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  /** Default: the catalog that `settings` names. */
  catalog?: CatalogIndex;
  /** Without one, every receipt is refused. */
  receiptVerifier?: ReceiptVerifier;
  /** Without one, trip alerts reach only an open app. */
  pushSender?: PushSender;
  /** Default: true. Cron follows system time, so a caller that drives `clock` queues jobs itself. */
  isCronEnabled?: boolean;
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  log: FastifyBaseLogger;
  catalog: CatalogIndex;
  conditions: ConditionsService;
}
