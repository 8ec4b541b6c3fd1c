import { crc32 } from 'node:zlib';

import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { NoaaContext } from './context';
import { formatUtc, METERS_PER_FOOT, parseUtc } from './wireFormat';
import type { Instant } from '../../core/schemas/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';

/** From a high to the next low on a semidiurnal coast. */
const EVENT_INTERVAL_MS = 6 * HOUR_MS + 13 * MINUTE_MS;

const dateSchema = z.string().regex(/^\d{8}( \d{2}:\d{2})?$/);

const querySchema = z.object({
  product: z.literal('predictions'),
  interval: z.literal('hilo'),
  datum: z.literal('MLLW'),
  time_zone: z.literal('gmt'),
  format: z.literal('json'),
  units: z.enum(['english', 'metric']),
  station: z.string().min(1),
  begin_date: dateSchema,
  end_date: dateSchema.optional(),
  range: z.coerce
    .number()
    .max(24 * 366)
    .default(24),
});
type Query = z.infer<typeof querySchema>;

interface Prediction {
  t: string;
  v: string;
  type: 'H' | 'L';
}

function getEndTime({ begin_date, end_date, range }: Query): Instant {
  if (!end_date) return parseUtc(begin_date) + range * HOUR_MS;
  const hasTimeOfDay = end_date.includes(':');
  return parseUtc(end_date) + (hasTimeOfDay ? 0 : DAY_MS - MINUTE_MS);
}

function listPredictions(query: Query, highTideAt: Instant): Prediction[] {
  const firstIndex = Math.ceil((parseUtc(query.begin_date) - highTideAt) / EVENT_INTERVAL_MS);
  const lastIndex = Math.floor((getEndTime(query) - highTideAt) / EVENT_INTERVAL_MS);

  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const eventIndex = firstIndex + offset;
    const isHigh = eventIndex % 2 === 0;
    const heightFt = (isHigh ? 4.4 : 0.2) + 0.4 * Math.sin(eventIndex * 1.4);
    return {
      t: formatUtc(highTideAt + eventIndex * EVENT_INTERVAL_MS, 'YYYY-MM-DD HH:mm'),
      v: (query.units === 'metric' ? heightFt * METERS_PER_FOOT : heightFt).toFixed(3),
      type: isHigh ? 'H' : 'L',
    };
  });
}

export function registerCoopsRoutes(app: FastifyInstance, { state }: NoaaContext): void {
  app.get('/api/prod/datagetter', (request, reply) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (error) return reply.code(400).send({ error: { message: z.prettifyError(error) } });

    const highTideAt = state.highTideAt ?? crc32(query.station);
    return reply.send({ predictions: listPredictions(query, highTideAt) });
  });
}
