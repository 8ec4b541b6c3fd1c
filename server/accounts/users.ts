import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { User } from '../../core/schemas/account';
import type { Instant } from '../../core/schemas/primitives';
import { BOAT_COLUMNS, type BoatRow } from '../boats/boatRow';
import type { Database } from '../db/database';
import type { Tables, UsersTable } from '../db/tables';
import { HttpError } from '../http/httpError';

export type UserRow = Selectable<UsersTable>;

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.', {
    headers: { 'www-authenticate': 'Bearer' },
  });
}

export function convertUserRow(row: UserRow, now: Instant): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: row.created_at.getTime(),
    activeBoatId: row.active_boat_id,
    activeLaunchId: row.active_launch_id,
    isPro: row.pro_until !== null && row.pro_until.getTime() > now,
  };
}

export function selectUsersWithBoats(
  db: Database,
): SelectQueryBuilder<Tables, 'users', UserRow & { boats: BoatRow[] }> {
  return db
    .selectFrom('users')
    .selectAll('users')
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('boats')
          .select(BOAT_COLUMNS)
          .whereRef('boats.user_id', '=', 'users.id')
          .orderBy('sequence_number'),
      ).as('boats'),
    );
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<UsersTable>,
): Promise<void> {
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

/**
 * Runs `callback` in a transaction that locks the user's row. This serializes a user's writes
 * across servers, so limits hold and no write races the account's deletion.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  callback: (transaction: Database, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) throw createUnauthorizedError();
    return callback(transaction, user);
  });
}
