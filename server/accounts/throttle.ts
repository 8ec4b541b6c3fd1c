import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';

import { hashLookupKey } from './secrets';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';

/**
 * Must not exceed an emailed link's lifetime. An attacker who exhausts the `send_email` limit has
 * then sent the owner links that work until the limit resets, so the owner is never locked out.
 */
const WINDOW_MS = 15 * MINUTE_MS;

const MAX_ATTEMPTS_PER_ADDRESS = { sign_up: 10, sign_in: 10, send_email: 5, confirm_email: 5 };
type AuthAction = keyof typeof MAX_ATTEMPTS_PER_ADDRESS;

/** The per-client limit scales with `REQUESTS_PER_MINUTE`, for users who share an IP address. */
const MIN_ATTEMPTS_PER_CLIENT = 60;
const REQUESTS_PER_CLIENT_ATTEMPT = 10;

interface AuthAttempt {
  action: AuthAction;
  clientIp: string;
  /** Undefined for a link's token, which is not guessable and names no address. */
  email: string | undefined;
}

function createThrottledError(remainingMs: number): HttpError {
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const delay = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new HttpError(429, 'too_many_attempts', `Too many tries. Try again in ${delay}.`, {
    headers: { 'retry-after': Math.ceil(remainingMs / SECOND_MS) },
  });
}

/** A fixed window: rejected attempts do not extend it. */
async function countAttempt(
  { db, clock }: ServerContext,
  action: AuthAction,
  subject: string,
  maxAttempts: number,
): Promise<void> {
  const now = clock.now();
  const isWindowOpen = sql`auth_attempts.expires_at > ${new Date(now)}`;
  const counter = await db
    .insertInto('auth_attempts')
    .values({
      subject_hash: hashLookupKey(subject),
      action,
      attempt_count: 1,
      expires_at: new Date(now + WINDOW_MS),
    })
    .onConflict((conflict) =>
      conflict.columns(['subject_hash', 'action']).doUpdateSet({
        attempt_count: sql`case when ${isWindowOpen} then auth_attempts.attempt_count + 1
          else 1 end`,
        expires_at: sql`case when ${isWindowOpen} then auth_attempts.expires_at
          else excluded.expires_at end`,
      }),
    )
    .returning(['attempt_count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (counter.attempt_count > maxAttempts) {
    throw createThrottledError(counter.expires_at.getTime() - now);
  }
}

/** Counts an attempt against its client and its address, and throws a 429 error past a limit. */
export async function throttleAttempt(
  context: ServerContext,
  { action, clientIp, email }: AuthAttempt,
): Promise<void> {
  const maxAttemptsPerClient = Math.max(
    MIN_ATTEMPTS_PER_CLIENT,
    context.settings.requestsPerMinute / REQUESTS_PER_CLIENT_ATTEMPT,
  );
  await countAttempt(context, action, normalizeIP(clientIp), maxAttemptsPerClient);
  if (email) await countAttempt(context, action, email, MAX_ATTEMPTS_PER_ADDRESS[action]);
}

/** Resets the password and code counters of `email` after its owner has authenticated. */
export async function resetGuessCounters(db: Database, email: string): Promise<void> {
  const actions: AuthAction[] = ['sign_in', 'confirm_email'];
  await db
    .deleteFrom('auth_attempts')
    .where('subject_hash', '=', hashLookupKey(email))
    .where('action', 'in', actions)
    .execute();
}

export async function deleteAttemptCounters(db: Database, email: string): Promise<void> {
  await db.deleteFrom('auth_attempts').where('subject_hash', '=', hashLookupKey(email)).execute();
}
