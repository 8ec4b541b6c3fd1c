import { parse as parseCsv } from 'csv-parse/sync';
import * as z from 'zod';

import { coordinatesSchema } from '../../core/schemas/primitives';
import { parseFile } from '../parseFile';
import { findSourceFile } from './findSourceFile';

const decimalSchema = z.string().transform(Number.parseFloat);

const usgsRampSchema = z
  .object({
    Latitude: decimalSchema.pipe(coordinatesSchema.shape.lat),
    Longitude: decimalSchema.pipe(coordinatesSchema.shape.lon),
    AccessName: z.string().trim(),
    OriginalWB: z.string().trim(),
    Type: z.string(),
  })
  .transform((row) => ({
    lat: row.Latitude,
    lon: row.Longitude,
    name: row.AccessName,
    waterName: row.OriginalWB,
    isPublic: row.Type === 'Public',
  }));
export type UsgsRamp = z.infer<typeof usgsRampSchema>;

/** Reads the USGS national boat ramp CSV in `directory`. */
export async function readUsgsRamps(directory: string): Promise<UsgsRamp[]> {
  return parseFile(await findSourceFile(directory, /^Boatramps.*\.csv$/), (content) =>
    // relax_quotes: the published file has bare quotes inside unquoted fields.
    usgsRampSchema
      .array()
      .parse(parseCsv(content, { bom: true, columns: true, relax_quotes: true })),
  );
}
