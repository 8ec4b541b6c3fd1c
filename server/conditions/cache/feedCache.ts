import { LRUCache } from 'lru-cache';
import pMemoize from 'p-memoize';
import pTimeout from 'p-timeout';

import type { FeedStore } from './feedStore';
import type { Instant } from '../../../core/schemas/primitives';
import { SECOND_MS } from '../../../core/time/durations';
import type { Clock } from '../../context';
import type { Feed, FeedName, ProviderName } from '../feeds/feed';
import type { ProviderClient } from '../feeds/providerClient';

export interface CacheEntry<Value> {
  value: Value;
  fetchedAt: Instant;
}

export interface FeedResult<Value = unknown> {
  feedName: FeedName;
  key: string;
  /** The last good answer within the feed's retention period. */
  entry: CacheEntry<Value> | undefined;
  /** Why `entry` is absent or older than requested. Null when it is fresh. */
  error: string | null;
  /** Until this time, another read would give the same result. */
  validUntil: Instant;
}

interface ReadOptions {
  maxAgeMs: number;
  /** A fetch that outlasts this continues in the background and serves later reads. */
  timeoutMs: number;
}

export interface FeedCache {
  /** Never rejects: a provider or database fault is reported in the result. */
  read<Value>(feed: Feed<Value>, key: string, options: ReadOptions): Promise<FeedResult<Value>>;
  close(): void;
}

export interface FeedCacheDependencies {
  clients: Record<ProviderName, ProviderClient>;
  store: FeedStore;
  clock: Clock;
  log: { warn(message: string): void };
}

/** In characters of JSON. Parsed values take about three times as many bytes. */
const MAX_MEMORY_SIZES = { live: 5_000_000, reference: 2_000_000 };
const ENTRY_OVERHEAD_SIZE = 200;
const MAX_FAILURE_COUNT = 10_000;
const RETRY_DELAY_MS = 30 * SECOND_MS;
const STORE_TIMEOUT_MS = SECOND_MS;
/** Leaves most of a request's time to the reads that depend on a reference value. */
const REVALIDATION_TIMEOUT_MS = 500;

function getEntryId(feed: Feed<unknown>, key: string): string {
  return `${feed.name}/${key}`;
}

/** Makes concurrent calls with the same feed and key share one call of `operation`. */
function coalesceCalls(
  operation: (feed: Feed<unknown>, key: string) => Promise<void>,
): typeof operation {
  return pMemoize(operation, { cache: false, cacheKey: ([feed, key]) => getEntryId(feed, key) });
}

/** A read-through cache: process memory, then the shared store, then the provider. */
export function createFeedCache({ clients, store, clock, log }: FeedCacheDependencies): FeedCache {
  // Separate, so that one large forecast does not evict dozens of small point lookups.
  const entriesByKind: Record<Feed<unknown>['kind'], LRUCache<string, CacheEntry<unknown>>> = {
    live: new LRUCache({ maxSize: MAX_MEMORY_SIZES.live }),
    reference: new LRUCache({ maxSize: MAX_MEMORY_SIZES.reference }),
  };
  const failures = new LRUCache<string, { message: string; failedAt: Instant }>({
    max: MAX_FAILURE_COUNT,
  });

  // Absolute, so that a timestamp from a clock that ran ahead does not stay fresh indefinitely.
  const getAgeMs = (timestamp: Instant): number => Math.abs(clock.now() - timestamp);

  function findEntry<Value>(
    feed: Feed<Value>,
    key: string,
    maxAgeMs: number,
  ): CacheEntry<Value> | undefined {
    const entry = entriesByKind[feed.kind].get(getEntryId(feed, key)) as
      CacheEntry<Value> | undefined;
    return entry && getAgeMs(entry.fetchedAt) < maxAgeMs ? entry : undefined;
  }

  function setEntry(feed: Feed<unknown>, key: string, json: string, fetchedAt: Instant): void {
    const value: unknown = JSON.parse(json);
    const size = json.length + ENTRY_OVERHEAD_SIZE;
    entriesByKind[feed.kind].set(getEntryId(feed, key), { value, fetchedAt }, { size });
  }

  /** Without the store, each server still works from its own memory and the providers. */
  async function queryStore<Result>(query: Promise<Result>): Promise<Result | undefined> {
    try {
      return await pTimeout(query, { milliseconds: STORE_TIMEOUT_MS });
    } catch (error) {
      log.warn(`Feed store query failed: ${String(error)}`);
      return undefined;
    }
  }

  const loadFromStore = coalesceCalls(async (feed, key) => {
    const stored = await queryStore(store.readEntry(feed, key));
    if (!stored) return;
    const newerEntry = findEntry(feed, key, getAgeMs(stored.fetchedAt));
    if (!newerEntry) setEntry(feed, key, stored.json, stored.fetchedAt);
  });

  const loadFromProvider = coalesceCalls(async (feed, key) => {
    // The request time, because the answer can be as old as that.
    const fetchedAt = clock.now();
    try {
      const body = await clients[feed.provider].fetchText(feed.buildRequest(key, fetchedAt));
      const previous = findEntry(feed, key, feed.retentionMs)?.value;
      const json = JSON.stringify(feed.parse(body, { key, now: clock.now(), previous }));
      setEntry(feed, key, json, fetchedAt);
      await queryStore(store.writeEntry(feed, key, { json, fetchedAt }));
    } catch (error) {
      failures.set(getEntryId(feed, key), { message: String(error), failedAt: clock.now() });
      // The key is omitted because it reveals a user's launch.
      log.warn(`Fetch from the ${feed.name} feed failed: ${String(error)}`);
    }
  });

  /** Returns undefined when the entry is neither fresh nor waiting for a retry. */
  function findResult<Value>(
    feed: Feed<Value>,
    key: string,
    maxAgeMs: number,
  ): Pick<FeedResult, 'error' | 'validUntil'> | undefined {
    const freshEntry = findEntry(feed, key, maxAgeMs);
    if (freshEntry) return { error: null, validUntil: freshEntry.fetchedAt + maxAgeMs };

    const failure = failures.get(getEntryId(feed, key));
    if (!failure || getAgeMs(failure.failedAt) >= RETRY_DELAY_MS) return undefined;
    return { error: failure.message, validUntil: failure.failedAt + RETRY_DELAY_MS };
  }

  async function refreshEntry(feed: Feed<unknown>, key: string, maxAgeMs: number): Promise<void> {
    await loadFromStore(feed, key);
    if (findResult(feed, key, maxAgeMs)) return;

    const isRevalidation = feed.kind === 'reference' && findEntry(feed, key, feed.retentionMs);
    const milliseconds = isRevalidation ? REVALIDATION_TIMEOUT_MS : Infinity;
    await pTimeout(loadFromProvider(feed, key), { milliseconds, message: false });
  }

  return {
    async read(feed, key, { maxAgeMs, timeoutMs }) {
      if (!findResult(feed, key, maxAgeMs)) {
        const refresh = refreshEntry(feed, key, maxAgeMs);
        await pTimeout(refresh, { milliseconds: timeoutMs, message: false });
      }
      const result = findResult(feed, key, maxAgeMs) ?? { error: 'Timed out', validUntil: 0 };
      return { feedName: feed.name, key, entry: findEntry(feed, key, feed.retentionMs), ...result };
    },

    close() {
      for (const client of Object.values(clients)) client.close();
    },
  };
}
