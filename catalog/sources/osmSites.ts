import * as z from 'zod';

import { findSourceFile } from './findSourceFile';
import { geometryCenterSchema, readFeatures } from './geoJson';

const osmSiteSchema = z
  .object({
    id: z.union([z.string(), z.number()]),
    geometry: geometryCenterSchema,
    properties: z.record(z.string(), z.string().nullable()),
  })
  .transform(({ id, geometry, properties }) => ({ id: String(id), ...geometry, tags: properties }));
export type OsmSite = z.infer<typeof osmSiteSchema>;

/** Reads the OpenStreetMap export of `leisure=marina` in `directory`. */
export async function readOsmMarinas(directory: string): Promise<OsmSite[]> {
  return readFeatures(await findSourceFile(directory, /^osm-marinas.*\.geojson$/), osmSiteSchema);
}

/** Reads the OpenStreetMap export of `leisure=slipway` in `directory`. */
export async function readOsmSlipways(directory: string): Promise<OsmSite[]> {
  return readFeatures(await findSourceFile(directory, /^osm-slipways.*\.geojson$/), osmSiteSchema);
}
