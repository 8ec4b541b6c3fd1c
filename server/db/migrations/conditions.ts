import { type Migration, sql } from 'kysely';

export const conditionsMigration: Migration = {
  async up(db) {
    await sql`
      create table feed_cache (
        feed text not null,
        key text not null,
        value_json text not null,
        fetched_at timestamptz not null,
        expires_at timestamptz not null,
        primary key (feed, key)
      );

      create index on feed_cache (feed, fetched_at);
    `.execute(db);
  },
};
