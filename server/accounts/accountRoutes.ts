import { changeAccount, deleteAccount, readAccount } from './account';
import { requireCaller } from './authentication';
import { assignPushToken } from './sessions';
import { updateUser } from './users';
import {
  type Account,
  accountSchema,
  type AccountUpdate,
  accountUpdateSchema,
  pushTokenRequestSchema,
} from '../../core/schemas/account';
import { requireBoat } from '../boats/boats';
import type { ServerContext } from '../context';
import { requireFavorite } from '../favorites/favorites';
import { type App, NO_CONTENT_RESPONSE } from '../http/app';

function setActiveChoices(
  context: ServerContext,
  userId: string,
  { activeBoatId, activeLaunchId }: AccountUpdate,
): Promise<Account> {
  return changeAccount(context, userId, async (transaction, { boats, favorites }) => {
    if (activeBoatId) {
      requireBoat(boats, activeBoatId);
      await updateUser(transaction, userId, { active_boat_id: activeBoatId });
    }
    if (activeLaunchId) {
      requireFavorite(favorites, activeLaunchId);
      await updateUser(transaction, userId, { active_launch_id: activeLaunchId });
    }
  });
}

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.get('/account', { schema: { response: { 200: accountSchema } } }, (request) =>
    readAccount(context, requireCaller(request).user.id),
  );

  app.patch(
    '/account',
    { schema: { body: accountUpdateSchema, response: { 200: accountSchema } } },
    (request) => setActiveChoices(context, requireCaller(request).user.id, request.body),
  );

  app.delete('/account', { schema: { response: NO_CONTENT_RESPONSE } }, async (request, reply) => {
    await deleteAccount(context.db, requireCaller(request).user.id);
    return reply.status(204).send(null);
  });

  app.put(
    '/account/push-token',
    { schema: { body: pushTokenRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await assignPushToken(context.db, requireCaller(request).tokenHash, request.body.pushToken);
      return reply.status(204).send(null);
    },
  );
}
