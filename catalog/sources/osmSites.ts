import * as z from 'zod';

import { findSourceFile } from './findSourceFile';
import { geometryCenterSchema, propertyTextSchema, readFeatures } from './geoJson';

const osmSiteSchema = z
  .object({
    geometry: geometryCenterSchema,
    // An export can add properties that are not tags, such as the array "@relations".
    properties: z.record(z.string(), propertyTextSchema.catch('')),
  })
  .transform(({ geometry, properties }) => ({ ...geometry, tags: properties }));
export type OsmSite = z.infer<typeof osmSiteSchema>;

/** Reads the OpenStreetMap export of `leisure=marina` in `directory`. */
export async function readOsmMarinas(directory: string): Promise<OsmSite[]> {
  return readFeatures(await findSourceFile(directory, /^osm-marinas.*\.geojson$/i), osmSiteSchema);
}

/** Reads the OpenStreetMap export of `leisure=slipway` in `directory`. */
export async function readOsmSlipways(directory: string): Promise<OsmSite[]> {
  return readFeatures(await findSourceFile(directory, /^osm-slipways.*\.geojson$/i), osmSiteSchema);
}
