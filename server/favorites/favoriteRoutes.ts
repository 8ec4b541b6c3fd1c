import * as z from 'zod';

import { removeFavorite, saveFavorite } from './favorites';
import { accountSchema } from '../../core/schemas/account';
import { catalogIdSchema } from '../../core/schemas/primitives';
import { requireCaller } from '../accounts/authentication';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerFavoriteRoutes(app: App, context: ServerContext): void {
  const schema = {
    params: z.object({ launchId: catalogIdSchema }),
    response: { 200: accountSchema },
  };

  app.put('/favorites/:launchId', { schema }, (request) =>
    saveFavorite(context, requireCaller(request).user.id, request.params.launchId),
  );

  app.delete('/favorites/:launchId', { schema }, (request) =>
    removeFavorite(context, requireCaller(request).user.id, request.params.launchId),
  );
}
