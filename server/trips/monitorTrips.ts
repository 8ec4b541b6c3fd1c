import pMap from 'p-map';
import PQueue from 'p-queue';

import { type ActiveTrip, listActiveTrips, saveTripUpdates, type TripUpdate } from './activeTrips';
import { deliverAlerts } from './deliverAlerts';
import { loadTripConditions } from './loadTripConditions';
import { stopIneligibleTrips } from './stopIneligibleTrips';
import { appendToGroup } from '../../core/appendToGroup';
import { composeTripNotification } from '../../core/report/composeTripNotification';
import { requireDefined } from '../../core/requireDefined';
import type { Conditions } from '../../core/schemas/conditions';
import type { Instant } from '../../core/schemas/primitives';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import { checkTrip } from '../../core/trips/checkTrip';
import { convertBoatRow } from '../boats/boatRow';
import type { ServerContext } from '../context';
import type { TaskDefinition } from '../jobs/startJobRunner';
import { requireLaunch } from '../launches/requireLaunch';

export const TRIP_TASK_NAME = 'monitor_trips';
/** The task runs each minute, so a trip is due at the fifth run despite scheduling jitter. */
const CHECK_DUE_AGE_MS = 4.5 * MINUTE_MS;
const CONCURRENT_LAUNCH_COUNT = 12;
/** Outlasts a provider request: a slow answer would otherwise go unused until the next check. */
const PROVIDER_TIMEOUT_MS = 12 * SECOND_MS;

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
    const launch = requireLaunch(context.catalog, launchId);
    const conditions = await loadTripConditions(context, launch, PROVIDER_TIMEOUT_MS);
    const now = context.clock.now();
    const updates = trips.map((trip) => buildTripUpdate(trip, conditions, now));
    await saveTripUpdates(context.db, updates, now);
  } catch (error) {
    context.log.error({ err: error }, 'trip check failed');
  }
}

function groupDueTripsByLaunchId(trips: ActiveTrip[], now: Instant): Map<string, ActiveTrip[]> {
  const groups = new Map<string, ActiveTrip[]>();
  for (const trip of trips) {
    const isDue = now - trip.last_check_at.getTime() >= CHECK_DUE_AGE_MS;
    if (isDue) appendToGroup(groups, trip.launch_id, trip);
  }
  return groups;
}

/**
 * Checks all due trips and sends all unsent alerts, including any that a failed run left. Delivery
 * runs concurrently with the checks, so a slow launch and a slow push never delay each other.
 */
export async function monitorTrips(context: ServerContext): Promise<void> {
  const deliveryQueue = new PQueue({ concurrency: 1 });
  function scheduleDelivery(): void {
    if (deliveryQueue.size === 0) void deliveryQueue.add(() => deliverAlerts(context));
  }

  const trips = await stopIneligibleTrips(context, await listActiveTrips(context.db));
  scheduleDelivery();
  await pMap(
    groupDueTripsByLaunchId(trips, context.clock.now()),
    async ([launchId, dueTrips]) => {
      await checkLaunchTrips(context, launchId, dueTrips);
      scheduleDelivery();
    },
    { concurrency: CONCURRENT_LAUNCH_COUNT },
  );
  await deliveryQueue.onIdle();
}

export function createTripTask(context: ServerContext): TaskDefinition {
  return { name: TRIP_TASK_NAME, schedule: '* * * * *', run: () => monitorTrips(context) };
}
