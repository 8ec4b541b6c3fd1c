import { revokeProofs } from './proofDelivery';
import { deleteAttemptCounters } from './throttle';
import {
  convertUserRow,
  createUnauthorizedError,
  runWithUserLock,
  selectUsersWithBoats,
} from './users';
import type { Account } from '../../core/schemas/account';
import { convertBoatRow } from '../boats/boatRow';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

export async function readAccount(
  { db, clock, catalog }: ServerContext,
  userId: string,
): Promise<Account> {
  const user = await selectUsersWithBoats(db).where('id', '=', userId).executeTakeFirst();
  if (!user) throw createUnauthorizedError();

  const favorites = await db
    .selectFrom('favorites')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('sequence_number')
    .execute();
  return {
    user: convertUserRow(user, clock.now()),
    boats: user.boats.map(convertBoatRow),
    favorites: favorites.map((favorite) => ({
      launchId: favorite.launch_id,
      launchName: favorite.launch_name,
      addedAt: favorite.added_at.getTime(),
      launch: catalog.launchesById.get(favorite.launch_id) ?? null,
    })),
  };
}

/** Calls `applyChange` with the locked account, and returns the account after the change. */
export function changeAccount(
  context: ServerContext,
  userId: string,
  applyChange: (transaction: Database, account: Account) => Promise<void>,
): Promise<Account> {
  return runWithUserLock(context.db, userId, async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    await applyChange(transaction, await readAccount(transactionContext, userId));
    return readAccount(transactionContext, userId);
  });
}

/** Foreign keys cascade to every table except the job queue and the attempt counters. */
export function deleteAccount(db: Database, userId: string): Promise<void> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    await revokeProofs(transaction, userId);
    await deleteAttemptCounters(transaction, user.email);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
