import * as z from 'zod';

import type { Feed } from './feed';
import { parseJsonBody } from './parsing';
import { type Instant, instantSchema } from '../../../core/schemas/primitives';
import { DAY_MS } from '../../../core/time/durations';

const MARINE_ZONE_PATTERN = /^(AM|AN|GM|LC|LE|LH|LM|LO|LS|PH|PK|PM|PS|PZ|SL)Z/;
const ZONE_ID_LENGTH = 6;

/** A Universal Geographic Code: a forecast zone (FLZ133, AMZ452) or a county (FLC109). */
export const zoneIdSchema = z.string().regex(/^[A-Z]{2}[CZ]\d{3}$/);

/** Reads the ID from a URL such as https://api.weather.gov/zones/county/FLC109. */
export const zoneUrlSchema = z
  .string()
  .transform((url) => url.slice(-ZONE_ID_LENGTH))
  .pipe(zoneIdSchema);

export function isMarineZone(zoneId: string): boolean {
  return MARINE_ZONE_PATTERN.test(zoneId);
}

// One invalid entry rejects the list, because a zone that is absent from it counts as retired.
const bodySchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ id: z.string(), expirationDate: instantSchema.nullish() }),
    }),
  ),
});

function parseZoneIds(body: string, now: Instant): string[] {
  const zoneIds = parseJsonBody(body, bodySchema)
    .features.filter(({ properties }) => (properties.expirationDate ?? Infinity) > now)
    .map(({ properties }) => properties.id);
  if (zoneIds.length === 0) throw new Error('Zone list is empty');
  return zoneIds;
}

/** Keyed by zone type. */
export const zonesFeed: Feed<string[]> = {
  name: 'zones',
  provider: 'nws',
  kind: 'reference',
  maxAgeMs: DAY_MS,
  retentionMs: 30 * DAY_MS,
  buildRequest: (zoneType) => ({ path: `/zones?type=${zoneType}`, maxBodyBytes: 10_000_000 }),
  parse: (body, { now }) => parseZoneIds(body, now),
};
