import { sql } from 'kysely';

import { generateToken, hashLookupKey } from './secrets';
import { convertUserRow, selectUsersWithBoats, type UserRow } from './users';
import type { User } from '../../core/schemas/account';
import type { Session } from '../../core/schemas/auth';
import type { Boat } from '../../core/schemas/boat';
import type { Instant } from '../../core/schemas/primitives';
import { DAY_MS } from '../../core/time/durations';
import { convertBoatRow } from '../boats/boatRow';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** Measured from the last use, and longer than a northern off-season. */
const SESSION_LIFETIME_MS = 240 * DAY_MS;
/** Limits renewal to one write per session in this interval. */
const RENEWAL_INTERVAL_MS = DAY_MS;

/** The authenticated sender of a request. */
export interface Caller {
  user: User;
  /** Oldest first. */
  boats: Boat[];
  tokenHash: Buffer;
}

export async function createSession(db: Database, user: UserRow, now: Instant): Promise<Session> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashLookupKey(token),
      user_id: user.id,
      expires_at: new Date(now + SESSION_LIFETIME_MS),
    })
    .execute();
  return { token, user: convertUserRow(user, now) };
}

/** Returns the owner of `token` and extends its session, or null for an invalid token. */
export async function resumeSession(
  { db, clock }: ServerContext,
  token: string,
): Promise<Caller | null> {
  const now = clock.now();
  const tokenHash = hashLookupKey(token);
  const row = await selectUsersWithBoats(db)
    .innerJoin('sessions', 'sessions.user_id', 'users.id')
    .select('sessions.expires_at')
    .where('sessions.token_hash', '=', tokenHash)
    .where('sessions.expires_at', '>', new Date(now))
    .executeTakeFirst();
  if (!row) return null;

  const renewedExpiry = now + SESSION_LIFETIME_MS;
  if (renewedExpiry - row.expires_at.getTime() >= RENEWAL_INTERVAL_MS) {
    await db
      .updateTable('sessions')
      .set({ expires_at: new Date(renewedExpiry) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { user: convertUserRow(row, now), boats: row.boats.map(convertBoatRow), tokenHash };
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

/** Moves `pushToken` to this session: a device receives the alerts of one account only. */
export function assignPushToken(db: Database, tokenHash: Buffer, pushToken: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    // Concurrent assignments of one token would otherwise violate its unique constraint.
    await sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`.execute(transaction);
    const sessions = transaction.updateTable('sessions');
    await sessions.set({ push_token: null }).where('push_token', '=', pushToken).execute();
    await sessions.set({ push_token: pushToken }).where('token_hash', '=', tokenHash).execute();
  });
}
