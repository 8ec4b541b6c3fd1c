import * as z from 'zod';

import { catalogIdSchema, coordinatesSchema } from './primitives';

export const launchKindSchema = z.enum(['ramp', 'marina']);
export type LaunchKind = z.infer<typeof launchKindSchema>;

const waterwayTypeSchema = z.enum(['river', 'icw', 'bay', 'nearshore']);
export type WaterwayType = z.infer<typeof waterwayTypeSchema>;

export const marineZoneIdSchema = z.string().regex(/^[A-Z]{2}Z\d{3}$/);

/** Upper case, because NDBC's file paths are case-sensitive. */
export const stationIdSchema = z.string().regex(/^[A-Z0-9]{4,7}$/);

export const stationSchema = coordinatesSchema.extend({
  id: stationIdSchema,
  name: z.string().min(1),
  kind: z.enum(['buoy', 'shore']),
});
export type Station = z.infer<typeof stationSchema>;

export const waterwaySchema = z.object({
  id: catalogIdSchema,
  name: z.string().min(1),
  type: waterwayTypeSchema,
  /** Local wave height as a fraction of the height at `waveStationIds` and `waveForecastPoint`. */
  shelterFactor: z.number().min(0.3).max(1),
  /** On-water position for the wind, visibility and thunderstorm forecast. */
  point: coordinatesSchema,
  /**
   * Position for the wave forecast: the open water that `shelterFactor` is relative to.
   * A forecast for the sheltered water itself would be discounted twice.
   */
  waveForecastPoint: coordinatesSchema,
  marineZones: z.array(marineZoneIdSchema).min(1),
  /** Ranked, best first. */
  windStationIds: z.array(stationIdSchema),
  /** Ranked, best first. */
  waveStationIds: z.array(stationIdSchema),
});
export type Waterway = z.infer<typeof waterwaySchema>;

export const launchSummarySchema = coordinatesSchema.extend({
  id: catalogIdSchema,
  kind: launchKindSchema,
  name: z.string().min(1),
  town: z.string().min(1),
  state: z.string().length(2),
});
export type LaunchSummary = z.infer<typeof launchSummarySchema>;

export const launchBaseSchema = launchSummarySchema.extend({
  zip: z.string().regex(/^\d{5}$/),
  /** IANA identifier. */
  timeZone: z.string().min(1),
  /** Null where there are no tides (Great Lakes). */
  tideStationId: z.string().min(1).nullable(),
});

export const launchPointSchema = launchBaseSchema.extend({
  /** The first entry is the home waterway. */
  waterways: z.array(waterwaySchema).min(1),
  buoyIds: z.array(stationIdSchema),
  /** The home waterway's first zone. */
  marineZone: marineZoneIdSchema,
  cameraUrl: z.string().nullable(),
  cameraName: z.string().nullable(),
  cameraDistanceMi: z.number().nullable(),
});
export type LaunchPoint = z.infer<typeof launchPointSchema>;
