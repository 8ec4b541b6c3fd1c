import * as z from 'zod';

import { launchPointSchema, stationSchema } from './launch';
import { catalogIdSchema, instantSchema, localDateSchema } from './primitives';

const observationSchema = z.object({
  value: z.number(),
  observedAt: instantSchema,
  station: stationSchema.pick({ id: true, name: true, kind: true }).extend({
    /** From the waterway's on-water point. */
    distanceMi: z.number(),
  }),
  /** Wind only: the direction that it blows from. */
  directionDeg: z.number().optional(),
  /** Waves only: the dominant period. */
  periodSec: z.number().optional(),
});
export type Observation = z.infer<typeof observationSchema>;

/** Per field, each station's newest value, in the waterway's station rank order. */
const observationsSchema = z.object({
  windKt: z.array(observationSchema),
  gustKt: z.array(observationSchema),
  waveFt: z.array(observationSchema),
  visibilityNm: z.array(observationSchema),
  waterTemperatureF: z.array(observationSchema),
});
export type Observations = z.infer<typeof observationsSchema>;

const hourlySeriesSchema = z.array(z.number().nullable());

/** Index `i` of each series covers the hour that begins `i` hours after `startsAt`. */
const hourlyForecastSchema = z.object({
  startsAt: instantSchema,
  windKt: hourlySeriesSchema,
  windDirectionDeg: hourlySeriesSchema,
  gustKt: hourlySeriesSchema,
  /** At the waterway's `waveForecastPoint`, before `shelterFactor`. */
  waveFt: hourlySeriesSchema,
  wavePeriodSec: hourlySeriesSchema,
  visibilityNm: hourlySeriesSchema,
  thunderPercent: hourlySeriesSchema,
});
export type HourlyForecast = z.infer<typeof hourlyForecastSchema>;

/** Whether an absence of warnings for a waterway is reliable. */
const warningCoverageSchema = z.enum(['checked', 'unchecked', 'retired_zone']);
export type WarningCoverage = z.infer<typeof warningCoverageSchema>;

const waterwayConditionsSchema = z.object({
  waterwayId: catalogIdSchema,
  observations: observationsSchema,
  forecast: hourlyForecastSchema.nullable(),
  warningCoverage: warningCoverageSchema,
});
export type WaterwayConditions = z.infer<typeof waterwayConditionsSchema>;

const warningSchema = z.object({
  /** Unique within one response. */
  id: z.string(),
  /** Identifies the hazard: equal across zones and re-issues of the same event. */
  eventKey: z.string(),
  zone: z.string(),
  /** `marine` is issued for a marine zone; `land` covers the launch point. */
  scope: z.enum(['marine', 'land']),
  /** The waterways that it applies to: all of the launch's for `land`. */
  waterwayIds: z.array(catalogIdSchema),
  event: z.string(),
  headline: z.string(),
  severity: z.string(),
  /** The provider's `onset ?? effective`. */
  onset: instantSchema,
  /** The provider's `ends ?? expires`. */
  expires: instantSchema,
  text: z.string(),
});
export type Warning = z.infer<typeof warningSchema>;

export const tideEventSchema = z.object({
  stationId: z.string(),
  time: instantSchema,
  heightFt: z.number(),
  type: z.enum(['H', 'L']),
});
export type TideEvent = z.infer<typeof tideEventSchema>;

export const tidesSchema = z.object({
  status: z.enum(['available', 'no_station', 'unavailable']),
  /** Oldest first, from yesterday to three days on. Empty unless `status` is `available`. */
  events: z.array(tideEventSchema),
});
export type Tides = z.infer<typeof tidesSchema>;

/** Half-open: includes `start`, excludes `end`. */
export const intervalSchema = z.object({ start: instantSchema, end: instantSchema });
export type Interval = z.infer<typeof intervalSchema>;

const localDaySchema = intervalSchema.extend({
  date: localDateSchema,
  /** Sunrise to sunset, which can pass `end`. The whole day in polar day; null in polar night. */
  daylight: intervalSchema.nullable(),
});
export type LocalDay = z.infer<typeof localDaySchema>;

/** Time zone data that the server resolves, because Hermes has no reliable time zone support. */
const calendarSchema = z.object({
  /** Consecutive local days, starting with the day before `checkedAt`. */
  days: z.array(localDaySchema).min(1),
  /** UTC offsets, oldest first. Each applies from its `start` until the next entry's. */
  offsets: z
    .array(z.object({ start: instantSchema, minutes: z.number(), abbreviation: z.string() }))
    .min(1),
});
export type Calendar = z.infer<typeof calendarSchema>;

/** Every input of the rules except the boat and the current time. */
export const conditionsSchema = z.object({
  launch: launchPointSchema,
  /** When the server built this object, by the server's clock. */
  checkedAt: instantSchema,
  calendar: calendarSchema,
  waterways: z.array(waterwayConditionsSchema),
  tides: tidesSchema,
  warnings: z.array(warningSchema),
});
export type Conditions = z.infer<typeof conditionsSchema>;
