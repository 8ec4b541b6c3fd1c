import { type ActiveTrip, saveTripUpdates, type TripUpdate } from './activeTrips';
import { composeTripStopNotification } from '../../core/report/composeTripNotification';
import type { TripStopCause } from '../../core/trips/types';
import type { ServerContext } from '../context';

function findStopCause({ clock, catalog }: ServerContext, trip: ActiveTrip): TripStopCause | null {
  const now = clock.now();
  if (trip.end_by.getTime() <= now) return 'expired';
  if (!trip.pro_until || trip.pro_until.getTime() <= now) return 'lapsed';
  if (!trip.boat) return 'boat_deleted';
  if (!catalog.launchesById.has(trip.launch_id)) return 'launch_removed';
  return null;
}

/** Stops, with an alert, each of `trips` that can no longer be monitored. Returns the others. */
export async function stopIneligibleTrips(
  context: ServerContext,
  trips: ActiveTrip[],
): Promise<ActiveTrip[]> {
  const eligibleTrips: ActiveTrip[] = [];
  const updates: TripUpdate[] = [];
  for (const trip of trips) {
    const cause = findStopCause(context, trip);
    if (cause) {
      const state = cause === 'expired' ? 'expired' : 'ended';
      updates.push({ trip, changes: { state }, alert: composeTripStopNotification(cause) });
    } else {
      eligibleTrips.push(trip);
    }
  }
  await saveTripUpdates(context.db, updates, context.clock.now());
  return eligibleTrips;
}
