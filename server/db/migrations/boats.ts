import { type Migration, sql } from 'kysely';

export const boatsMigration: Migration = {
  async up(db) {
    await sql`
      create table boats (
        id uuid primary key default gen_random_uuid(),
        sequence_number bigint generated always as identity,
        user_id uuid not null references users on delete cascade,
        name text not null,
        length_ft float8 not null,
        hull text not null,
        created_at timestamptz not null
      );
      create index on boats (user_id, sequence_number);

      alter table users add column active_boat_id uuid references boats on delete set null;
      create index on users (active_boat_id);
    `.execute(db);
  },
};
