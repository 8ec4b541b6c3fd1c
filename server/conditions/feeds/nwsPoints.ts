import * as z from 'zod';

import type { Feed } from './feed';
import { isMarineZone, zoneUrlSchema } from './nwsZones';
import { parseJsonBody } from './parsing';
import { type Coordinates, coordinatesSchema } from '../../../core/schemas/primitives';
import { DAY_MS } from '../../../core/time/durations';

export interface PointMetadata {
  /** For example "JAX/80,44". Null far offshore. */
  gridCell: string | null;
  /** Null on water. */
  landZoneId: string | null;
  /** Null on water. */
  countyId: string | null;
  nearestTown: Coordinates | null;
}

const gridCellSchema = z
  .object({ gridId: z.string().regex(/^[A-Z]{2,4}$/), gridX: z.int(), gridY: z.int() })
  .transform(({ gridId, gridX, gridY }) => `${gridId}/${gridX},${gridY}`);

const townSchema = z
  .object({ geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }) })
  .transform(({ geometry }) => ({ lon: geometry.coordinates[0], lat: geometry.coordinates[1] }))
  .pipe(coordinatesSchema);

const bodySchema = z.object({
  properties: z.looseObject({
    forecastZone: zoneUrlSchema.nullable().catch(null),
    county: zoneUrlSchema.nullable().catch(null),
    relativeLocation: townSchema.nullable().catch(null),
  }),
});

export function parsePointMetadata(body: string): PointMetadata {
  const { properties } = parseJsonBody(body, bodySchema);
  const { forecastZone, county, relativeLocation } = properties;
  const gridCell = gridCellSchema.safeParse(properties).data ?? null;
  if (!gridCell && !forecastZone) throw new Error('Point has neither a grid cell nor a zone');

  return {
    gridCell,
    landZoneId: forecastZone && !isMarineZone(forecastZone) ? forecastZone : null,
    countyId: county,
    nearestTown: relativeLocation,
  };
}

/** The provider redirects a point that has more than four decimals. */
export function formatPointKey({ lat, lon }: Coordinates): string {
  return `${Number(lat.toFixed(4))},${Number(lon.toFixed(4))}`;
}

/** Keyed by `formatPointKey`. */
export const pointsFeed: Feed<PointMetadata> = {
  name: 'points',
  provider: 'nws',
  kind: 'reference',
  maxAgeMs: DAY_MS,
  retentionMs: 30 * DAY_MS,
  buildRequest: (pointKey) => ({ path: `/points/${pointKey}`, maxBodyBytes: 100_000 }),
  parse: parsePointMetadata,
};
