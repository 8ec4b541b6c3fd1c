import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import {
  type CronItem,
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';

import { SECOND_MS } from '../../core/time/durations';
import type { ServerContext } from '../context';
import { createPool } from '../db/database';

const CONCURRENT_JOB_COUNT = 6;
/** Lower runs first, and the default is 0. A trip check must not wait behind a backlog of mail. */
const SCHEDULED_JOB_PRIORITY = -1;
const RESTART_DELAY_MS = 2 * SECOND_MS;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export interface TaskDefinition {
  name: string;
  /** Runs at least once per job: it repeats if an outage or a crash loses its result. */
  run: Task;
  /** A cron pattern in UTC. Each tick runs on one server. */
  schedule?: string;
}

interface JobRunner {
  /** Waits for running jobs to finish. */
  stop(): Promise<void>;
}

export function listCronItems(tasks: TaskDefinition[]): CronItem[] {
  // A failed tick is not retried, because the next tick repeats its work.
  const options = { maxAttempts: 1, priority: SCHEDULED_JOB_PRIORITY };
  return tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { ...options, jobKey: name } }] : [],
  );
}

/**
 * Replaces the runner after a database outage, because it does not always recover: it caches a
 * failure of its first query, and it exits when it cannot record a job's result.
 */
async function superviseRunner(
  options: RunnerOptions,
  signal: AbortSignal,
  log: FastifyBaseLogger,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      // Runners that share an options object also share that cache.
      const runner = await run({ ...options });
      const queryFailed = once(runner.events, 'worker:getJob:error');
      const stopped = Promise.race([aborted, queryFailed]).then(() => runner.stop());
      await Promise.race([runner.promise, stopped]);
    } catch (error) {
      log.error({ err: error }, 'job runner failed');
    }
    await Promise.race([aborted, setTimeout(RESTART_DELAY_MS, undefined, { ref: false })]);
  }
}

export async function startJobRunner(
  { settings, log, isCronEnabled = true }: ServerContext,
  tasks: TaskDefinition[],
): Promise<JobRunner> {
  const pool = createPool(settings.databaseUrl, log);
  const options: RunnerOptions = {
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    logger: new Logger(() => (level, message) => log[PINO_LEVELS[level]](message)),
    noHandleSignals: true,
    parsedCronItems: parseCronItems(isCronEnabled ? listCronItems(tasks) : []),
    // Without batching, a job that finishes during a database outage is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(tasks.map((task) => [task.name, task.run])),
  };
  await runMigrations(options);

  const controller = new AbortController();
  const supervision = superviseRunner(options, controller.signal, log);
  return {
    async stop() {
      controller.abort();
      await supervision;
      await pool.end();
    },
  };
}
