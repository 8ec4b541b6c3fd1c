import * as z from 'zod';

import { catalogIdSchema, instantSchema } from './primitives';
import { verdictSchema } from './status';

export const TRIP_DURATION_MINUTES = { min: 15, default: 4 * 60, max: 12 * 60 } as const;
const DURATION_MESSAGE = 'Choose a return time between 15 minutes and 12 hours from now.';

export const tripInputSchema = z.object({
  launchId: catalogIdSchema,
  boatId: z.uuid(),
  /** A duration instead of a time, so that a wrong device clock cannot shorten the trip. */
  durationMinutes: z
    .int(DURATION_MESSAGE)
    .min(TRIP_DURATION_MINUTES.min, DURATION_MESSAGE)
    .max(TRIP_DURATION_MINUTES.max, DURATION_MESSAGE)
    .default(TRIP_DURATION_MINUTES.default),
  /** For the times in the trip's alerts. */
  uses24HourClock: z.boolean().default(false),
});
export type TripInput = z.infer<typeof tripInputSchema>;

export const tripSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  launchId: catalogIdSchema,
  /** Null once the boat is deleted. */
  boatId: z.uuid().nullable(),
  startAt: instantSchema,
  endBy: instantSchema,
  state: z.enum(['active', 'ended', 'expired']),
  /** The worst of `waterways`. */
  lastVerdict: verdictSchema,
  lastCheckAt: instantSchema,
  /** Each waterway's verdict at `lastCheckAt`, home waterway first. */
  waterways: z.array(
    z.object({ waterwayId: catalogIdSchema, title: z.string(), verdict: verdictSchema }),
  ),
  /** Lets an app without push permission show the alert. */
  lastAlert: z
    .object({ id: z.uuid(), title: z.string(), body: z.string(), createdAt: instantSchema })
    .nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const latestTripSchema = z.object({
  trip: tripSchema.nullable(),
  /** Lets the app detect an overdue check without trusting the device clock. */
  serverTime: instantSchema,
});
