import * as z from 'zod';

import { conditionsSchema, intervalSchema } from './conditions';
import { catalogIdSchema, instantSchema, localDateSchema } from './primitives';

export const verdictSchema = z.enum(['go', 'caution', 'nogo', 'unknown']);
export type Verdict = z.infer<typeof verdictSchema>;

const limitingFactorSchema = z.enum([
  'warning',
  'thunder',
  'wave',
  'gust',
  'wind',
  'visibility',
  'none',
]);
export type LimitingFactor = z.infer<typeof limitingFactorSchema>;

export const statusResultSchema = z.object({
  launchId: catalogIdSchema,
  waterwayId: catalogIdSchema,
  boatId: z.uuid(),
  day: localDateSchema,
  verdict: verdictSchema,
  reason: z.string(),
  limitingFactor: limitingFactorSchema,
  computedAt: instantSchema,
});
export type StatusResult = z.infer<typeof statusResultSchema>;

export const statusResponseSchema = z.object({
  results: z.array(statusResultSchema),
  conditions: conditionsSchema,
});
export type StatusResponse = z.infer<typeof statusResponseSchema>;

const rangeSchema = z.object({ min: z.number(), max: z.number() });
export type Range = z.infer<typeof rangeSchema>;

const outlookDaySchema = z.object({
  day: localDateSchema,
  /** The worst of `results`. */
  verdict: verdictSchema,
  /** Each waterway at its worst daylight hour. */
  results: z.array(statusResultSchema),
  windKt: rangeSchema.nullable(),
  /** Local wave heights, after `shelterFactor`. Null when the day has no wave forecast. */
  waveFt: rangeSchema.nullable(),
  /** True when any waterway lacks a wave forecast for any daylight hour. */
  isWaveDataMissing: z.boolean(),
  /** The home waterway's best window. */
  window: intervalSchema.extend({ verdict: z.enum(['go', 'caution']) }).nullable(),
});
export type OutlookDay = z.infer<typeof outlookDaySchema>;

export const outlookResponseSchema = z.object({
  days: z.array(outlookDaySchema),
  /** As in `statusResponseSchema`, with the forecast and calendar extended to seven days. */
  conditions: conditionsSchema,
});
