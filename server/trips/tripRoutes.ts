import { getLatestTrip, startTrip, stopTrip } from './trips';
import { latestTripSchema, tripInputSchema, tripSchema } from '../../core/schemas/trip';
import { requireCaller } from '../accounts/authentication';
import { requireSubscriber } from '../billing/requireSubscriber';
import type { ServerContext } from '../context';
import { type App, uuidParamsSchema } from '../http/app';

export function registerTripRoutes(app: App, context: ServerContext): void {
  app.post(
    '/trips',
    { schema: { body: tripInputSchema, response: { 201: tripSchema } } },
    async (request, reply) => {
      const trip = await startTrip(context, requireSubscriber(request).user.id, request.body);
      return reply.status(201).send(trip);
    },
  );

  // These two need no subscription: after a lapse, the app must learn that monitoring stopped.
  app.get(
    '/trips/latest',
    { schema: { response: { 200: latestTripSchema } } },
    async (request) => ({
      trip: await getLatestTrip(context, requireCaller(request).user.id),
      serverTime: context.clock.now(),
    }),
  );

  app.post(
    '/trips/:id/stop',
    { schema: { params: uuidParamsSchema, response: { 200: tripSchema } } },
    (request) => stopTrip(context.db, requireCaller(request).user.id, request.params.id),
  );
}
