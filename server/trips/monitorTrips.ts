import pMap from 'p-map';

import { type ActiveTrip, listActiveTrips, saveTripUpdates, type TripUpdate } from './activeTrips';
import { deliverAlerts } from './deliverAlerts';
import { loadTripConditions } from './loadTripConditions';
import { stopIneligibleTrips } from './stopIneligibleTrips';
import { appendToGroup } from '../../core/appendToGroup';
import { composeTripNotification } from '../../core/report/composeTripNotification';
import { requireDefined } from '../../core/requireDefined';
import type { Conditions } from '../../core/schemas/conditions';
import type { Instant } from '../../core/schemas/primitives';
import { MINUTE_MS } from '../../core/time/durations';
import { checkTrip } from '../../core/trips/checkTrip';
import { convertBoatRow } from '../boats/boatRow';
import type { ServerContext } from '../context';
import type { TaskDefinition } from '../jobs/startJobRunner';
import { requireLaunch } from '../launches/requireLaunch';

export const TRIP_TASK_NAME = 'monitor_trips';
/** The task runs each minute, so a trip is due at the fifth run despite scheduling jitter. */
const CHECK_DUE_AGE_MS = 4.5 * MINUTE_MS;
const CONCURRENT_LAUNCH_COUNT = 6;

function buildTripUpdate(trip: ActiveTrip, conditions: Conditions, now: Instant): TripUpdate {
  const boat = convertBoatRow(requireDefined(trip.boat, `boat of trip ${trip.id}`));
  const request = { conditions, boat, now, uses24HourClock: trip.uses_24_hour_clock };
  const { waterways, state, event } = checkTrip(request, trip.alert_state);
  return {
    trip,
    changes: { last_check_at: new Date(now), waterway_verdicts: waterways, alert_state: state },
    alert: event && composeTripNotification(request, event),
  };
}

/** Never rejects, so that one launch's failure delays no other's alerts. Its trips stay due. */
async function checkLaunchTrips(
  context: ServerContext,
  launchId: string,
  trips: ActiveTrip[],
): Promise<void> {
  try {
    const conditions = await loadTripConditions(context, requireLaunch(context.catalog, launchId));
    const now = context.clock.now();
    const updates = trips.map((trip) => buildTripUpdate(trip, conditions, now));
    await saveTripUpdates(context.db, updates, now);
  } catch (error) {
    context.log.error({ err: error }, 'trip check failed');
  }
}

/** Checks all due trips and sends all unsent alerts, including any that a failed run left. */
export async function monitorTrips(context: ServerContext): Promise<void> {
  const trips = await stopIneligibleTrips(context, await listActiveTrips(context.db));

  const dueBefore = context.clock.now() - CHECK_DUE_AGE_MS;
  const dueTripsByLaunchId = new Map<string, ActiveTrip[]>();
  for (const trip of trips) {
    if (trip.last_check_at.getTime() <= dueBefore)
      appendToGroup(dueTripsByLaunchId, trip.launch_id, trip);
  }
  await pMap(
    dueTripsByLaunchId,
    ([launchId, dueTrips]) => checkLaunchTrips(context, launchId, dueTrips),
    {
      concurrency: CONCURRENT_LAUNCH_COUNT,
    },
  );

  await deliverAlerts(context);
}

export function createTripTask(context: ServerContext): TaskDefinition {
  return { name: TRIP_TASK_NAME, schedule: '* * * * *', run: () => monitorTrips(context) };
}
