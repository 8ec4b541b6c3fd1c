import * as z from 'zod';

import { catalogIdSchema } from './primitives';

export const MAX_ROUTE_COUNT = 100;
export const ROUTE_WATERWAY_COUNT = { min: 2, max: 5 } as const;
const LENGTH_MESSAGE = 'Pick a start and one to four more waterways.';

export const routeInputSchema = z.object({
  launchId: catalogIdSchema,
  waterwayIds: z
    .array(catalogIdSchema, LENGTH_MESSAGE)
    .min(ROUTE_WATERWAY_COUNT.min, LENGTH_MESSAGE)
    .max(ROUTE_WATERWAY_COUNT.max, LENGTH_MESSAGE)
    .refine(
      (ids) => ids.every((id, index) => id !== ids[index - 1]),
      'Each leg has to lead to a different waterway.',
    ),
});
export type RouteInput = z.infer<typeof routeInputSchema>;

export const routeSchema = routeInputSchema.extend({ id: z.uuid(), userId: z.uuid() });
export type SavedRoute = z.infer<typeof routeSchema>;

export const routeListSchema = z.object({ routes: z.array(routeSchema) });
