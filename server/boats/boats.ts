import { BOAT_COLUMNS, convertBoatRow } from './boatRow';
import type { Account } from '../../core/schemas/account';
import { type Boat, type BoatInput, MAX_BOAT_COUNT } from '../../core/schemas/boat';
import { changeAccount } from '../accounts/account';
import { getNextActiveId } from '../accounts/getNextActiveId';
import { runWithUserLock, updateUser } from '../accounts/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';

const BOAT_LIMIT_MESSAGE = `You can keep up to ${MAX_BOAT_COUNT} boats. Delete one to add another.`;

function createBoatNotFoundError(): HttpError {
  return new HttpError(404, 'boat_not_found', 'That boat is no longer on your account.');
}

/** Throws a 404 error unless `boatId` is in `boats`, whether or not another user owns it. */
export function requireBoat(boats: Boat[], boatId: string): Boat {
  const boat = boats.find(({ id }) => id === boatId);
  if (!boat) throw createBoatNotFoundError();
  return boat;
}

export function addBoat(
  { db, clock }: ServerContext,
  userId: string,
  { name, lengthFt, hull }: BoatInput,
): Promise<Boat> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    const boats = await transaction
      .selectFrom('boats')
      .select('id')
      .where('user_id', '=', userId)
      .execute();
    if (boats.length >= MAX_BOAT_COUNT) throw new HttpError(409, 'boat_limit', BOAT_LIMIT_MESSAGE);

    const createdAt = new Date(clock.now());
    const row = await transaction
      .insertInto('boats')
      .values({ user_id: userId, name, length_ft: lengthFt, hull, created_at: createdAt })
      .returning(BOAT_COLUMNS)
      .executeTakeFirstOrThrow();
    if (!user.active_boat_id) await updateUser(transaction, userId, { active_boat_id: row.id });
    return convertBoatRow(row);
  });
}

export async function updateBoat(
  { db }: ServerContext,
  userId: string,
  boatId: string,
  { name, lengthFt, hull }: BoatInput,
): Promise<Boat> {
  const row = await db
    .updateTable('boats')
    .set({ name, length_ft: lengthFt, hull })
    .where('user_id', '=', userId)
    .where('id', '=', boatId)
    .returning(BOAT_COLUMNS)
    .executeTakeFirst();
  if (!row) throw createBoatNotFoundError();
  return convertBoatRow(row);
}

export function deleteBoat(
  context: ServerContext,
  userId: string,
  boatId: string,
): Promise<Account> {
  return changeAccount(context, userId, async (transaction, { user, boats }) => {
    requireBoat(boats, boatId);
    await transaction
      .deleteFrom('boats')
      .where('user_id', '=', userId)
      .where('id', '=', boatId)
      .execute();
    if (user.activeBoatId === boatId) {
      const boatIds = boats.map((boat) => boat.id);
      await updateUser(transaction, userId, { active_boat_id: getNextActiveId(boatIds, boatId) });
    }
  });
}
