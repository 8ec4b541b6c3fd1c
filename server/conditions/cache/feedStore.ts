import type { Instant } from '../../../core/schemas/primitives';
import type { Database } from '../../db/database';
import type { Feed, FeedName } from '../feeds/feed';

interface StoredEntry {
  json: string;
  fetchedAt: Instant;
}

/** The cache layer that all servers share. */
export interface FeedStore {
  readEntry(feed: Feed<unknown>, key: string): Promise<StoredEntry | undefined>;
  writeEntry(feed: Feed<unknown>, key: string, entry: StoredEntry): Promise<void>;
  deleteEntries(): Promise<void>;
}

export function createFeedStore(db: Database): FeedStore {
  return {
    async readEntry(feed, key) {
      const row = await db
        .selectFrom('feed_cache')
        .select(['value_json', 'fetched_at'])
        .where('feed', '=', feed.name)
        .where('key', '=', key)
        .executeTakeFirst();
      return row && { json: row.value_json, fetchedAt: row.fetched_at.getTime() };
    },

    async writeEntry(feed, key, { json, fetchedAt }) {
      const columns = {
        value_json: json,
        fetched_at: new Date(fetchedAt),
        expires_at: new Date(fetchedAt + feed.retentionMs),
      };
      await db
        .insertInto('feed_cache')
        .values({ feed: feed.name, key, ...columns })
        .onConflict((conflict) => conflict.columns(['feed', 'key']).doUpdateSet(columns))
        .execute();
    },

    async deleteEntries() {
      await db.deleteFrom('feed_cache').execute();
    },
  };
}

/** Returns the time of the newest good answer of `feedName` on any server. */
export async function findLastFetchTime(db: Database, feedName: FeedName): Promise<Instant | null> {
  const row = await db
    .selectFrom('feed_cache')
    .select('fetched_at')
    .where('feed', '=', feedName)
    .orderBy('fetched_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.fetched_at.getTime() ?? null;
}
