import { isDeepStrictEqual } from 'node:util';

import { MAX_ROUTE_COUNT, type RouteInput, type SavedRoute } from '../../core/schemas/route';
import { runWithUserLock } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { requireLaunch } from '../launches/requireLaunch';

const ROUTE_COLUMNS = [
  'id',
  'user_id as userId',
  'launch_id as launchId',
  'waterway_ids as waterwayIds',
] as const;
const ROUTE_LIMIT_MESSAGE = `You can keep up to ${MAX_ROUTE_COUNT} routes. Delete one to save another.`;
const UNREACHABLE_MESSAGE = "That route uses a waterway that this launch doesn't reach.";

/** Newest first. */
export function listSavedRoutes(db: Database, userId: string): Promise<SavedRoute[]> {
  return db
    .selectFrom('routes')
    .select(ROUTE_COLUMNS)
    .where('user_id', '=', userId)
    .orderBy('sequence_number', 'desc')
    .execute();
}

/** Returns the stored route when the user already has an equal one. */
export function saveRoute(
  { db, catalog }: ServerContext,
  userId: string,
  { launchId, waterwayIds }: RouteInput,
): Promise<SavedRoute> {
  const reachableIds = requireLaunch(catalog, launchId).waterways.map(({ id }) => id);
  if (!waterwayIds.every((id) => reachableIds.includes(id))) {
    throw new HttpError(400, 'invalid_request', UNREACHABLE_MESSAGE, { field: 'waterwayIds' });
  }

  return runWithUserLock(db, userId, async (transaction) => {
    const routes = await listSavedRoutes(transaction, userId);
    const equalRoute = routes.find(
      (route) => route.launchId === launchId && isDeepStrictEqual(route.waterwayIds, waterwayIds),
    );
    if (equalRoute) return equalRoute;
    if (routes.length >= MAX_ROUTE_COUNT)
      throw new HttpError(409, 'route_limit', ROUTE_LIMIT_MESSAGE);

    return transaction
      .insertInto('routes')
      .values({ user_id: userId, launch_id: launchId, waterway_ids: waterwayIds })
      .returning(ROUTE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function deleteSavedRoute(
  db: Database,
  userId: string,
  routeId: string,
): Promise<void> {
  const deletedRoute = await db
    .deleteFrom('routes')
    .where('user_id', '=', userId)
    .where('id', '=', routeId)
    .returning('id')
    .executeTakeFirst();
  if (!deletedRoute) throw new HttpError(404, 'route_not_found', 'That route is no longer saved.');
}
