import { sql } from 'kysely';

import type { Database } from '../db/database';

interface Job {
  task: string;
  /** Replaces a queued job that has the same key. */
  key: string;
  /** Row IDs only, never a user's ID or data: a running job cannot be deleted with the account. */
  payload: Record<string, string>;
  /** The delay before attempt `n + 1` is e^n seconds. */
  maxAttempts: number;
}

/** When `db` is a transaction, the job is queued only if the transaction commits. */
export async function enqueueJob(db: Database, job: Job): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      identifier => ${job.task},
      payload => ${JSON.stringify(job.payload)},
      job_key => ${job.key},
      max_attempts => ${job.maxAttempts}
    )
  `.execute(db);
}

export async function removeJobs(db: Database, keys: string[]): Promise<void> {
  await sql`select graphile_worker.remove_job(key) from unnest(${keys}::text[]) as key`.execute(db);
}
