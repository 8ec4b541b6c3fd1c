import { type Account, type Favorite, MAX_FAVORITE_COUNT } from '../../core/schemas/account';
import { changeAccount } from '../accounts/account';
import { getNextActiveId } from '../accounts/getNextActiveId';
import { updateUser } from '../accounts/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { requireLaunch } from '../launches/requireLaunch';

const FAVORITE_LIMIT_MESSAGE = `You can save up to ${MAX_FAVORITE_COUNT} launches. Remove one first.`;

function isFavorite(favorites: Favorite[], launchId: string): boolean {
  return favorites.some((favorite) => favorite.launchId === launchId);
}

/** Throws a 404 error unless `launchId` is in `favorites`. */
export function requireFavorite(favorites: Favorite[], launchId: string): void {
  if (!isFavorite(favorites, launchId)) {
    throw new HttpError(404, 'favorite_not_found', 'That launch is no longer on your saved list.');
  }
}

/** Saves the launch unless it is already saved, and makes it the active launch. */
export function saveFavorite(
  context: ServerContext,
  userId: string,
  launchId: string,
): Promise<Account> {
  return changeAccount(context, userId, async (transaction, { favorites }) => {
    if (!isFavorite(favorites, launchId)) {
      const launch = requireLaunch(context.catalog, launchId);
      if (favorites.length >= MAX_FAVORITE_COUNT) {
        throw new HttpError(409, 'favorite_limit', FAVORITE_LIMIT_MESSAGE);
      }
      const addedAt = new Date(context.clock.now());
      await transaction
        .insertInto('favorites')
        .values({
          user_id: userId,
          launch_id: launchId,
          launch_name: launch.name,
          added_at: addedAt,
        })
        .execute();
    }
    await updateUser(transaction, userId, { active_launch_id: launchId });
  });
}

/** Succeeds when the launch is not saved, so that a retry is harmless. */
export function removeFavorite(
  context: ServerContext,
  userId: string,
  launchId: string,
): Promise<Account> {
  return changeAccount(context, userId, async (transaction, { user, favorites }) => {
    await transaction
      .deleteFrom('favorites')
      .where('user_id', '=', userId)
      .where('launch_id', '=', launchId)
      .execute();
    if (user.activeLaunchId === launchId) {
      const launchIds = favorites.map((favorite) => favorite.launchId);
      const nextLaunchId = getNextActiveId(launchIds, launchId);
      await updateUser(transaction, userId, { active_launch_id: nextLaunchId });
    }
  });
}
