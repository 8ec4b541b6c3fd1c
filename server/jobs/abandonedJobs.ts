import { sql } from 'kysely';

import type { TaskDefinition } from './startJobRunner';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** Longer than any task runs. */
const LOCK_TIMEOUT_SECONDS = 180;

/** Releases the jobs of a runner that died or lost its connection. The default takes 4 hours. */
export async function unlockAbandonedJobs(db: Database, timeoutSeconds: number): Promise<void> {
  // The queue stamps `locked_at` with the database's clock.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${timeoutSeconds})
    ))
  `.execute(db);
}

export function createUnlockTask({ db }: ServerContext): TaskDefinition {
  return {
    name: 'unlock_abandoned_jobs',
    schedule: '* * * * *',
    run: () => unlockAbandonedJobs(db, LOCK_TIMEOUT_SECONDS),
  };
}
