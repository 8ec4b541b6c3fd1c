import { DateTime } from 'luxon';
import * as z from 'zod';

import type { Feed } from './feed';
import { createLenientArraySchema, decimalTextSchema, parseJsonBody } from './parsing';
import { convertMetersToFt } from './units';
import { type TideEvent, tideEventSchema } from '../../../core/schemas/conditions';
import { type Instant, instantSchema } from '../../../core/schemas/primitives';
import { DAY_MS } from '../../../core/time/durations';

/** From yesterday, 8 days still reach 3 days ahead at the end of the retention period. */
const RANGE_HOURS = 8 * 24;
const MAX_HEIGHT_METERS = 20;

const predictionSchema = z.object({
  t: z
    .string()
    .transform((gmtTime) => `${gmtTime.replace(' ', 'T')}:00Z`)
    .pipe(instantSchema),
  v: decimalTextSchema.refine((meters) => Math.abs(meters) <= MAX_HEIGHT_METERS),
  type: tideEventSchema.shape.type,
});

const bodySchema = z.object({
  predictions: createLenientArraySchema(predictionSchema).default([]),
  error: z.object({ message: z.string().trim() }).optional(),
});

/** Parses high and low tides requested in GMT and meters. The body itself names neither. */
export function parseTideEvents(body: string, stationId: string, now: Instant): TideEvent[] {
  const { predictions, error } = parseJsonBody(body, bodySchema);
  // CO-OPS also sends errors with HTTP 200.
  if (error) throw new Error(`CO-OPS error: ${error.message}`);
  if (!predictions.some(({ t }) => t > now)) throw new Error('Predictions hold no future tide');

  return predictions
    .map(({ t, v, type }) => ({ stationId, time: t, heightFt: convertMetersToFt(v), type }))
    .sort((first, second) => first.time - second.time);
}

/** Keyed by CO-OPS station ID. */
export const tidesFeed: Feed<TideEvent[]> = {
  name: 'tides',
  provider: 'coops',
  kind: 'reference',
  maxAgeMs: DAY_MS,
  retentionMs: 3 * DAY_MS,
  buildRequest(stationId, now) {
    const query = new URLSearchParams({
      product: 'predictions',
      interval: 'hilo',
      station: stationId,
      datum: 'MLLW',
      begin_date: DateTime.fromMillis(now - DAY_MS, { zone: 'utc' }).toFormat('yyyyMMdd'),
      range: String(RANGE_HOURS),
      time_zone: 'gmt',
      units: 'metric',
      format: 'json',
      application: 'RampCall',
    });
    return { path: `/api/prod/datagetter?${query.toString()}`, maxBodyBytes: 100_000 };
  },
  parse: (body, { key, now }) => parseTideEvents(body, key, now),
};
