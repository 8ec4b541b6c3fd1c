import { type Selectable, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { TripNotification } from '../../core/report/composeTripNotification';
import type { Instant } from '../../core/schemas/primitives';
import { BOAT_COLUMNS, type BoatRow } from '../boats/boatRow';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

type TripRow = Selectable<Tables['trips']>;

export interface ActiveTrip extends TripRow {
  boat: BoatRow | null;
  pro_until: Date | null;
}

export interface TripUpdate {
  trip: Pick<TripRow, 'id' | 'revision'>;
  changes: Partial<Pick<TripRow, 'state' | 'last_check_at' | 'waterway_verdicts' | 'alert_state'>>;
  alert: TripNotification | null;
}

/** Lists the active trips of `userId`, or of all users when it is undefined. */
export function listActiveTrips(db: Database, userId?: string): Promise<ActiveTrip[]> {
  const query = db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'trips.user_id')
    .selectAll('trips')
    .select((builder) => [
      'users.pro_until',
      jsonObjectFrom(
        builder.selectFrom('boats').select(BOAT_COLUMNS).whereRef('boats.id', '=', 'trips.boat_id'),
      ).as('boat'),
    ])
    .where('trips.state', '=', 'active');
  return (userId ? query.where('trips.user_id', '=', userId) : query).execute();
}

/**
 * Stores each trip's changes, its alert and the alert's deliveries in one atomic statement.
 * A trip that is locked or whose revision has changed is skipped, so concurrent checks record one
 * alert and never wait for each other.
 */
export async function saveTripUpdates(
  db: Database,
  updates: TripUpdate[],
  now: Instant,
): Promise<void> {
  if (updates.length === 0) return;
  const records = updates.map(({ trip, changes, alert }) => ({
    id: trip.id,
    revision: trip.revision,
    ...changes,
    ...alert,
  }));

  await sql`
    with accepted as (
      select updates.*
      from jsonb_to_recordset(${JSON.stringify(records)}) as updates (
        id uuid, revision integer, state text, last_check_at timestamptz,
        waterway_verdicts jsonb, alert_state jsonb, title text, body text
      )
      join trips using (id, revision)
      where trips.state = 'active'
      for update of trips skip locked
    ), updated as (
      update trips set
        revision = trips.revision + 1,
        state = coalesce(accepted.state, trips.state),
        last_check_at = coalesce(accepted.last_check_at, trips.last_check_at),
        waterway_verdicts = coalesce(accepted.waterway_verdicts, trips.waterway_verdicts),
        alert_state = coalesce(accepted.alert_state, trips.alert_state)
      from accepted
      where trips.id = accepted.id
      returning trips.id as trip_id, trips.user_id, accepted.title, accepted.body
    ), alerts as (
      insert into trip_alerts (trip_id, title, body, created_at)
      select trip_id, title, body, ${new Date(now)} from updated where title is not null
      returning id, trip_id, created_at
    )
    insert into alert_deliveries (alert_id, token_hash, next_attempt_at)
    select alerts.id, sessions.token_hash, alerts.created_at
    from alerts join updated using (trip_id) join sessions using (user_id)
    where sessions.push_token is not null
    for key share of sessions
  `.execute(db);
}
