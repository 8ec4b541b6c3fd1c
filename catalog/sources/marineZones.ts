import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { type Unzipped, unzipSync } from 'fflate';
import { read as readShapefile } from 'shapefile';
import * as z from 'zod';

import { requireDefined } from '../../core/requireDefined';
import { marineZoneIdSchema } from '../../core/schemas/launch';
import type { Coordinates } from '../../core/schemas/primitives';
import { parseFile } from '../parseFile';
import { findSourceFile } from './findSourceFile';
import { polygonalGeometrySchema } from './geoJson';

const marineZoneSchema = z
  .object({
    geometry: polygonalGeometrySchema,
    properties: z.object({ ID: marineZoneIdSchema, NAME: z.string() }),
  })
  .transform(({ geometry, properties }) => ({
    id: properties.ID,
    name: properties.NAME,
    geometry,
  }));
export type MarineZone = z.infer<typeof marineZoneSchema>;

function getArchiveEntry(archive: Unzipped, extension: string): Uint8Array {
  const entry = Object.entries(archive).find(([name]) => name.endsWith(extension));
  return requireDefined(entry?.[1], `${extension} file in the archive`);
}

/** Reads the National Weather Service's zipped marine zone shapefile in `directory`. */
export async function readMarineZones(directory: string): Promise<MarineZone[]> {
  return parseFile(await findSourceFile(directory, /^mz.*\.zip$/i), async (content) => {
    const archive = unzipSync(content);
    const { features } = await readShapefile(
      getArchiveEntry(archive, '.shp'),
      getArchiveEntry(archive, '.dbf'),
      { encoding: 'utf-8' },
    );
    return marineZoneSchema.array().min(1, 'Expected at least one zone').parse(features);
  });
}

/** Distance from `position` to the nearest edge of `zone`; negative inside the zone. */
export function getZoneDistanceKm({ lat, lon }: Coordinates, zone: MarineZone): number {
  return pointToPolygonDistance([lon, lat], zone.geometry, { units: 'kilometers' });
}
