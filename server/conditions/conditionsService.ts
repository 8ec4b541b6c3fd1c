import { LRUCache } from 'lru-cache';
import pMemoize from 'p-memoize';

import { assembleConditions } from './assembly/assembleConditions';
import {
  createFeedCache,
  type FeedCache,
  type FeedCacheDependencies,
  type FeedResult,
} from './cache/feedCache';
import { createFeedReader } from './cache/feedReader';
import { createProviderClient, type ProviderClient } from './feeds/providerClient';
import type { CatalogIndex } from '../../core/catalog/catalogIndex';
import type { Conditions } from '../../core/schemas/conditions';
import type { LaunchPoint } from '../../core/schemas/launch';
import type { Instant } from '../../core/schemas/primitives';
import { SECOND_MS } from '../../core/time/durations';
import type { Settings } from '../settings';

interface LoadOptions {
  /** Lowers the maximum age of observations, forecasts and alerts. */
  maxAgeMs?: number;
  /** How long to wait for the providers before answering with what is cached. */
  timeoutMs?: number;
  /** How many local days, from today, the calendar and forecast cover. */
  dayCount?: number;
}

export interface LoadedConditions {
  conditions: Conditions;
  feedResults: FeedResult[];
}

/** Loading never rejects because of a provider or database fault. */
export interface ConditionsService {
  /** Returns an object that requests for the launch share for up to 30 s. Do not modify it. */
  getConditions(launch: LaunchPoint): Promise<Conditions>;
  loadConditions(launch: LaunchPoint, options?: LoadOptions): Promise<LoadedConditions>;
  /** Deletes every cached value and provider failure, in this process and in the shared store. */
  clearCache(): Promise<void>;
  /** Aborts the fetches in flight. */
  close(): void;
}

interface ConditionsDependencies extends Omit<FeedCacheDependencies, 'clients'> {
  settings: Pick<Settings, 'contactEmail' | 'ndbcUrl' | 'coopsUrl' | 'nwsUrl'>;
  catalog: Pick<CatalogIndex, 'stationsById'>;
}

interface Snapshot {
  conditions: Conditions;
  validUntil: Instant;
}

/** Well inside the app's 10 s request timeout. */
const DEFAULT_TIMEOUT_MS = 3.5 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Today, tomorrow, and the day that becomes tomorrow when a cached copy passes midnight. */
const DEFAULT_DAY_COUNT = 3;
const MAX_SNAPSHOT_AGE_MS = 30 * SECOND_MS;
const MAX_SNAPSHOT_COUNT = 600;

function openFeedCache(dependencies: ConditionsDependencies): FeedCache {
  const { settings, clock } = dependencies;
  // The weather service refuses a request whose User-Agent names no application and contact.
  const userAgent = `RampCall (${settings.contactEmail})`;
  const createClient = (origin: string): ProviderClient =>
    createProviderClient({ origin, userAgent, clock, requestTimeoutMs: REQUEST_TIMEOUT_MS });

  return createFeedCache({
    ...dependencies,
    clients: {
      ndbc: createClient(settings.ndbcUrl),
      coops: createClient(settings.coopsUrl),
      nws: createClient(settings.nwsUrl),
      nws_alerts: createClient(settings.nwsUrl),
    },
  });
}

export function createConditionsService(dependencies: ConditionsDependencies): ConditionsService {
  const { clock, catalog, store } = dependencies;
  let cache = openFeedCache(dependencies);
  const snapshots = new LRUCache<string, Snapshot>({
    max: MAX_SNAPSHOT_COUNT,
    // Only frees memory. `validUntil` decides validity, by the injected clock.
    ttl: MAX_SNAPSHOT_AGE_MS,
    ttlAutopurge: true,
  });

  async function loadConditions(
    launch: LaunchPoint,
    {
      maxAgeMs = Infinity,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      dayCount = DEFAULT_DAY_COUNT,
    }: LoadOptions = {},
  ): Promise<LoadedConditions> {
    const reader = createFeedReader(cache, { maxAgeMs, timeoutMs });
    const request = { launch, stationsById: catalog.stationsById, now: clock.now(), dayCount };
    const conditions = await assembleConditions(reader, request);
    return { conditions, feedResults: reader.listResults() };
  }

  const refreshSnapshot = pMemoize(
    async (launch: LaunchPoint): Promise<Conditions> => {
      const sourceCache = cache;
      const { conditions, feedResults } = await loadConditions(launch);
      const validUntil = Math.min(
        conditions.checkedAt + MAX_SNAPSHOT_AGE_MS,
        ...feedResults.map((result) => result.validUntil),
      );
      // A load that `clearCache` interrupted must not outlive it.
      if (sourceCache === cache) snapshots.set(launch.id, { conditions, validUntil });
      return conditions;
    },
    { cache: false, cacheKey: ([launch]) => launch.id },
  );

  return {
    loadConditions,

    async getConditions(launch) {
      const snapshot = snapshots.get(launch.id);
      const now = clock.now();
      const isValid = snapshot && now >= snapshot.conditions.checkedAt && now < snapshot.validUntil;
      return isValid ? snapshot.conditions : refreshSnapshot(launch);
    },

    async clearCache() {
      cache.close();
      await store.deleteEntries().finally(() => {
        cache = openFeedCache(dependencies);
        snapshots.clear();
      });
    },

    close: () => cache.close(),
  };
}
