import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { SECOND_MS } from '../../core/time/durations';
import type { Database } from '../../server/db/database';
import { enqueueJob } from '../../server/jobs/jobQueue';
import { TRIP_TASK_NAME } from '../../server/trips/monitorTrips';

const POLL_INTERVAL_MS = 10;
const TASK_TIMEOUT_MS = 30 * SECOND_MS;

/** Queues the job that the schedule queues each minute. The schedule ignores a driven clock. */
export function enqueueTripTask(db: Database): Promise<void> {
  return enqueueJob(db, { task: TRIP_TASK_NAME, key: TRIP_TASK_NAME, payload: {}, maxAttempts: 1 });
}

async function isTripTaskPending(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select 1 from graphile_worker.jobs
    where task_identifier = ${TRIP_TASK_NAME} and (attempts = 0 or locked_at is not null)
  `.execute(db);
  return rows.length > 0;
}

/** Queues the trip task and resolves when it has finished. */
export async function runTripTask(db: Database): Promise<void> {
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  await enqueueTripTask(db);
  while (await isTripTaskPending(db)) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}
