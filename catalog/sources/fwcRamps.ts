import * as z from 'zod';

import { findSourceFile } from './findSourceFile';
import { geometryCenterSchema, readFeatures } from './geoJson';

const fwcRampSchema = z
  .object({
    geometry: geometryCenterSchema,
    properties: z.object({
      RampID: z.string(),
      RampName: z.string(),
      RampType: z.string().nullable(),
      AccessType: z.string().nullable(),
      Status: z.string().nullable(),
      City: z.string().nullable(),
      ZipCode: z.string().nullable(),
      WaterBodyName: z.string().nullable(),
      WaterType: z.string().nullable(),
      HydrologicalType: z.string().nullable(),
    }),
  })
  .transform(({ geometry, properties }) => ({ ...geometry, properties }));
export type FwcRamp = z.infer<typeof fwcRampSchema>;

/** Reads the Florida Fish and Wildlife Conservation Commission's ramp inventory in `directory`. */
export async function readFwcRamps(directory: string): Promise<FwcRamp[]> {
  return readFeatures(
    await findSourceFile(directory, /^fwc-boat-ramps.*\.geojson$/),
    fwcRampSchema,
  );
}
