import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { listActiveTrips } from './activeTrips';
import { loadTripConditions } from './loadTripConditions';
import { stopIneligibleTrips } from './stopIneligibleTrips';
import { requireDefined } from '../../core/requireDefined';
import type { Trip, TripInput } from '../../core/schemas/trip';
import { MINUTE_MS } from '../../core/time/durations';
import { checkTrip } from '../../core/trips/checkTrip';
import { getWorstVerdict } from '../../core/verdict/ranking';
import { readAccount } from '../accounts/account';
import { runWithUserLock } from '../accounts/users';
import { requireBoat } from '../boats/boats';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { requireLaunch } from '../launches/requireLaunch';

const TRIP_ACTIVE_MESSAGE = 'You already have a trip running. Stop it to start another.';

/** Returns the newest trip that matches `filter`. */
async function findTrip(
  db: Database,
  filter: { user_id: string; id?: string },
): Promise<Trip | null> {
  const row = await db
    .selectFrom('trips')
    .selectAll()
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('trip_alerts')
          .select(['id', 'title', 'body', 'created_at as createdAt'])
          .whereRef('trip_id', '=', 'trips.id')
          .orderBy('sequence_number', 'desc')
          .limit(1),
      ).as('alert'),
    )
    .where((builder) => builder.and(filter))
    .orderBy('sequence_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;

  return {
    id: row.id,
    userId: row.user_id,
    launchId: row.launch_id,
    boatId: row.boat_id,
    startAt: row.start_at.getTime(),
    endBy: row.end_by.getTime(),
    state: row.state,
    lastVerdict: getWorstVerdict(row.waterway_verdicts.map(({ verdict }) => verdict)),
    lastCheckAt: row.last_check_at.getTime(),
    waterways: row.waterway_verdicts,
    lastAlert: row.alert && { ...row.alert, createdAt: new Date(row.alert.createdAt).getTime() },
  };
}

/** Applies an expiry or lapse first, so the result does not depend on when the task last ran. */
export async function getLatestTrip(context: ServerContext, userId: string): Promise<Trip | null> {
  await stopIneligibleTrips(context, await listActiveTrips(context.db, userId));
  return findTrip(context.db, { user_id: userId });
}

export async function startTrip(
  context: ServerContext,
  userId: string,
  input: TripInput,
): Promise<Trip> {
  const conditions = await loadTripConditions(
    context,
    requireLaunch(context.catalog, input.launchId),
  );

  return runWithUserLock(context.db, userId, async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    const { boats } = await readAccount(transactionContext, userId);
    const boat = requireBoat(boats, input.boatId);
    const latestTrip = await getLatestTrip(transactionContext, userId);
    if (latestTrip?.state === 'active')
      throw new HttpError(409, 'trip_active', TRIP_ACTIVE_MESSAGE);

    const now = context.clock.now();
    const { waterways, state } = checkTrip({ conditions, boat, now }, null);
    await transaction
      .insertInto('trips')
      .values({
        user_id: userId,
        launch_id: input.launchId,
        boat_id: boat.id,
        uses_24_hour_clock: input.uses24HourClock,
        start_at: new Date(now),
        end_by: new Date(now + input.durationMinutes * MINUTE_MS),
        state: 'active',
        last_check_at: new Date(now),
        waterway_verdicts: JSON.stringify(waterways),
        alert_state: JSON.stringify(state),
      })
      .execute();
    return requireDefined(await findTrip(transaction, { user_id: userId }), 'inserted trip');
  });
}

/** Leaves a trip that has already stopped unchanged. */
export async function stopTrip(db: Database, userId: string, tripId: string): Promise<Trip> {
  const filter = { user_id: userId, id: tripId };
  await db
    .updateTable('trips')
    .set({ state: 'ended' })
    .where((builder) => builder.and({ ...filter, state: 'active' }))
    .execute();

  const trip = await findTrip(db, filter);
  if (!trip) throw new HttpError(404, 'trip_not_found', "We couldn't find that trip.");
  return trip;
}
