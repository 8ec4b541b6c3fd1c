import { addBoat, deleteBoat, updateBoat } from './boats';
import { accountSchema, boatListSchema } from '../../core/schemas/account';
import { boatInputSchema, boatSchema } from '../../core/schemas/boat';
import { requireCaller } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { type App, uuidParamsSchema } from '../http/app';

export function registerBoatRoutes(app: App, context: ServerContext): void {
  app.get('/boats', { schema: { response: { 200: boatListSchema } } }, (request) => ({
    boats: requireCaller(request).boats,
  }));

  app.post(
    '/boats',
    { schema: { body: boatInputSchema, response: { 201: boatSchema } } },
    async (request, reply) => {
      const boat = await addBoat(context, requireCaller(request).user.id, request.body);
      return reply.status(201).send(boat);
    },
  );

  app.put(
    '/boats/:id',
    { schema: { params: uuidParamsSchema, body: boatInputSchema, response: { 200: boatSchema } } },
    (request) =>
      updateBoat(context, requireCaller(request).user.id, request.params.id, request.body),
  );

  app.delete(
    '/boats/:id',
    { schema: { params: uuidParamsSchema, response: { 200: accountSchema } } },
    (request) => deleteBoat(context, requireCaller(request).user.id, request.params.id),
  );
}
