import * as z from 'zod';

import { findSourceFile } from './findSourceFile';
import { geometryCenterSchema, propertyTextSchema, readFeatures } from './geoJson';

const fwcRampSchema = z
  .object({
    geometry: geometryCenterSchema,
    properties: z.object({
      RampName: propertyTextSchema,
      RampType: propertyTextSchema,
      AccessType: propertyTextSchema,
      Status: propertyTextSchema,
      ZipCode: propertyTextSchema,
      WaterBodyName: propertyTextSchema,
      WaterType: propertyTextSchema,
      HydrologicalType: propertyTextSchema,
    }),
  })
  .transform(({ geometry, properties }) => ({ ...geometry, properties }));
export type FwcRamp = z.infer<typeof fwcRampSchema>;

/** Reads the Florida Fish and Wildlife Conservation Commission's ramp inventory in `directory`. */
export async function readFwcRamps(directory: string): Promise<FwcRamp[]> {
  return readFeatures(
    await findSourceFile(directory, /^fwc-boat-ramps.*\.geojson$/i),
    fwcRampSchema,
  );
}
