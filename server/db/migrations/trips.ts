import { type Migration, sql } from 'kysely';

export const tripsMigration: Migration = {
  async up(db) {
    await sql`
      create table trips (
        id uuid primary key default gen_random_uuid(),
        sequence_number bigint generated always as identity,
        revision integer not null default 0,
        user_id uuid not null references users on delete cascade,
        launch_id text not null,
        boat_id uuid references boats on delete set null,
        uses_24_hour_clock boolean not null,
        start_at timestamptz not null,
        end_by timestamptz not null,
        state text not null,
        last_check_at timestamptz not null,
        waterway_verdicts jsonb not null,
        alert_state jsonb not null
      );
      create index on trips (user_id, sequence_number);
      create index on trips (boat_id);
      create unique index on trips (user_id) where state = 'active';

      create table trip_alerts (
        id uuid primary key default gen_random_uuid(),
        sequence_number bigint generated always as identity,
        trip_id uuid not null references trips on delete cascade,
        title text not null,
        body text not null,
        created_at timestamptz not null
      );
      create index on trip_alerts (trip_id, sequence_number);

      create table alert_deliveries (
        id bigint generated always as identity primary key,
        alert_id uuid not null references trip_alerts on delete cascade,
        token_hash bytea not null references sessions on delete cascade,
        next_attempt_at timestamptz not null
      );
      create index on alert_deliveries (alert_id);
      create index on alert_deliveries (token_hash);
    `.execute(db);
  },
};
