import { type Migration, sql } from 'kysely';

export const favoritesMigration: Migration = {
  async up(db) {
    await sql`
      create table favorites (
        sequence_number bigint generated always as identity,
        user_id uuid not null references users on delete cascade,
        launch_id text not null,
        launch_name text not null,
        added_at timestamptz not null,
        primary key (user_id, launch_id)
      );

      alter table users add column active_launch_id text;
    `.execute(db);
  },
};
