import { deleteSavedRoute, listSavedRoutes, saveRoute } from './savedRoutes';
import { routeInputSchema, routeListSchema, routeSchema } from '../../core/schemas/route';
import { requireSubscriber } from '../billing/requireSubscriber';
import type { ServerContext } from '../context';
import { type App, NO_CONTENT_RESPONSE, uuidParamsSchema } from '../http/app';

export function registerSavedRouteRoutes(app: App, context: ServerContext): void {
  app.get('/routes', { schema: { response: { 200: routeListSchema } } }, async (request) => ({
    routes: await listSavedRoutes(context.db, requireSubscriber(request).user.id),
  }));

  app.post(
    '/routes',
    { schema: { body: routeInputSchema, response: { 201: routeSchema } } },
    async (request, reply) => {
      const route = await saveRoute(context, requireSubscriber(request).user.id, request.body);
      return reply.status(201).send(route);
    },
  );

  app.delete(
    '/routes/:id',
    { schema: { params: uuidParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteSavedRoute(context.db, requireSubscriber(request).user.id, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
