import type { CacheEntry, FeedCache, FeedResult } from './feedCache';
import type { Feed } from '../feeds/feed';

/** The reads for one launch. They share one deadline, so chained reads do not add up timeouts. */
export interface FeedReader {
  read<Value>(
    feed: Feed<Value>,
    key: string,
    maxAgeMs?: number,
  ): Promise<CacheEntry<Value> | undefined>;
  /** One result for each feed and key read so far. */
  listResults(): FeedResult[];
}

interface FeedReaderOptions {
  /** Lowers the maximum age of live feeds. */
  maxAgeMs: number;
  timeoutMs: number;
}

export function createFeedReader(cache: FeedCache, options: FeedReaderOptions): FeedReader {
  const deadline = performance.now() + options.timeoutMs;
  const results = new Map<string, FeedResult>();

  return {
    async read(feed, key, maxAgeMs = feed.maxAgeMs) {
      const result = await cache.read(feed, key, {
        maxAgeMs: feed.kind === 'live' ? Math.min(maxAgeMs, options.maxAgeMs) : maxAgeMs,
        timeoutMs: Math.max(1, deadline - performance.now()),
      });
      results.set(`${feed.name}/${key}`, result);
      return result.entry;
    },
    listResults: () => [...results.values()],
  };
}
