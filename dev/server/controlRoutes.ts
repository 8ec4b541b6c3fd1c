import { fastifyCors } from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Fakes } from './startFakes';
import { registerSubscriberControlRoutes } from './subscriberControlRoutes';
import type { Server } from '../../server/createServer';
import type { ControlState } from '../control/controlState';
import type { DrivableClock } from '../drivableClock';
import { FAULTS, PROVIDERS } from '../noaa/providers';
import { SCENARIO_NAMES } from '../noaa/scenarios';

export interface ControlTargets extends Fakes {
  server: Server;
  clock: DrivableClock;
}

/** Keeps other sites that are open in the developer's browser from reading the inbox. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const scenarioSchema = { body: z.object({ name: z.enum(SCENARIO_NAMES) }) };
const clockSchema = { body: z.object({ time: z.int().min(0).max(Date.UTC(2100)) }) };
const faultSchema = {
  body: z.object({ provider: z.enum(PROVIDERS), fault: z.enum(FAULTS).nullable() }),
};

/** A separate app from the API, so that it can listen on loopback while the API serves phones. */
export function createControlApp(
  { server, clock, mail, noaa, store, push }: ControlTargets,
  isLive: boolean,
): FastifyInstance {
  const app = fastify().withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.register(fastifyCors, { origin: LOOPBACK_ORIGIN_PATTERN });

  app.get('/state', (): ControlState => ({
    now: clock.now(),
    sample: isLive ? null : { scenarioName: noaa.getScenarioName(), faults: noaa.faults },
    messages: mail.messages,
    pushes: push.messages,
    store: store.getState(),
  }));

  app.post('/scenario', { schema: scenarioSchema }, async ({ body }) => {
    noaa.setScenario(body.name);
    await server.context.conditions.clearCache();
  });

  app.post('/fault', { schema: faultSchema }, async ({ body }) => {
    noaa.setFault(body.provider, body.fault);
    await server.context.conditions.clearCache();
  });

  app.post('/clock', { schema: clockSchema }, async ({ body }) => {
    clock.setTime(body.time);
    await server.context.conditions.clearCache();
  });

  registerSubscriberControlRoutes(app, server.context, { store, push });
  return app;
}
