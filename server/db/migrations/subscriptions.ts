import { type Migration, sql } from 'kysely';

export const subscriptionsMigration: Migration = {
  async up(db) {
    await sql`
      create table entitlements (
        purchase_id text primary key,
        user_id uuid not null references users on delete cascade,
        receipt text not null,
        access_until timestamptz not null,
        next_check_at timestamptz not null
      );
      create index on entitlements (user_id);
      create index on entitlements (next_check_at);

      create table routes (
        id uuid primary key default gen_random_uuid(),
        sequence_number bigint generated always as identity,
        user_id uuid not null references users on delete cascade,
        launch_id text not null,
        waterway_ids text[] not null
      );
      create index on routes (user_id);
    `.execute(db);
  },
};
