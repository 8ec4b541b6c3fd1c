import * as z from 'zod';

import { launchParamsSchema, requireLaunch } from './requireLaunch';
import { sendStatus } from './sendStatus';
import { buildOutlook } from '../../core/report/buildOutlook';
import { buildStatusResults } from '../../core/report/buildStatusResults';
import type { Boat } from '../../core/schemas/boat';
import { conditionsSchema, tideEventSchema, tidesSchema } from '../../core/schemas/conditions';
import { outlookResponseSchema, statusResponseSchema } from '../../core/schemas/status';
import { summarizeTides } from '../../core/tides/summarizeTides';
import { listWarnings } from '../../core/verdict/warnings';
import { requireCaller } from '../accounts/authentication';
import type { Caller } from '../accounts/sessions';
import { requireSubscriber } from '../billing/requireSubscriber';
import { requireBoat } from '../boats/boats';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

/** After sunset the seven days start tomorrow. */
const OUTLOOK_DAY_COUNT = 8;

const params = launchParamsSchema;
const querystring = z.object({ boatId: z.uuid().optional() });

const tidesResponseSchema = tidesSchema.extend({
  trend: z.enum(['rising', 'falling', 'slack']).nullable(),
  nextHigh: tideEventSchema.nullable(),
  nextLow: tideEventSchema.nullable(),
});

const warningsResponseSchema = conditionsSchema.pick({ checkedAt: true, warnings: true }).extend({
  /** False when `warnings` may be incomplete, so an empty list does not mean "no warnings". */
  isComplete: z.boolean(),
});

/** Returns the boat with `boatId`, else the active boat, else null. */
function selectBoat({ user, boats }: Caller, boatId: string | undefined): Boat | null {
  const selectedId = boatId ?? user.activeBoatId;
  return selectedId ? requireBoat(boats, selectedId) : null;
}

export function registerConditionsRoutes(app: App, context: ServerContext): void {
  const { catalog, clock, conditions: service } = context;

  app.get(
    '/launches/:id/status',
    {
      config: { access: 'optional' },
      schema: { params, querystring, response: { 200: statusResponseSchema } },
    },
    async (request, reply) => {
      const { boatId } = request.query;
      const caller = boatId ? requireCaller(request) : request.caller;
      const boat = caller && selectBoat(caller, boatId);
      const conditions = await service.getConditions(requireLaunch(catalog, request.params.id));
      const results = boat ? buildStatusResults({ conditions, boat, now: clock.now() }) : [];
      return sendStatus(reply, { conditions, results });
    },
  );

  app.get(
    '/launches/:id/tides',
    { config: { access: 'optional' }, schema: { params, response: { 200: tidesResponseSchema } } },
    async (request) => {
      const { tides } = await service.getConditions(requireLaunch(catalog, request.params.id));
      return { ...summarizeTides(tides, clock.now()), events: tides.events };
    },
  );

  app.get(
    '/launches/:id/warnings',
    {
      config: { access: 'optional' },
      schema: { params, response: { 200: warningsResponseSchema } },
    },
    async (request) => {
      const conditions = await service.getConditions(requireLaunch(catalog, request.params.id));
      return {
        checkedAt: conditions.checkedAt,
        warnings: listWarnings(conditions, clock.now()),
        isComplete: conditions.waterways.every(
          ({ warningCoverage }) => warningCoverage === 'checked',
        ),
      };
    },
  );

  app.get(
    '/launches/:id/outlook',
    { schema: { params, querystring, response: { 200: outlookResponseSchema } } },
    async (request) => {
      const boat = selectBoat(requireSubscriber(request), request.query.boatId);
      const launch = requireLaunch(catalog, request.params.id);
      const { conditions } = await service.loadConditions(launch, { dayCount: OUTLOOK_DAY_COUNT });
      return { conditions, days: boat ? buildOutlook({ conditions, boat, now: clock.now() }) : [] };
    },
  );
}
