import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';

import { parseFile } from '../parseFile';
import { findSourceFile } from './findSourceFile';

const ndbcStationSchema = z.object({
  id: z.string().toUpperCase(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  name: z.string(),
  /** "buoy", "fixed", "oilrig" and others. */
  type: z.string(),
});
export type NdbcStation = z.infer<typeof ndbcStationSchema>;

const documentSchema = z.object({ stations: z.object({ station: z.array(ndbcStationSchema) }) });

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName === 'station',
});

/** Reads NDBC's list of active stations in `directory`. */
export async function readNdbcStations(directory: string): Promise<NdbcStation[]> {
  return parseFile(
    await findSourceFile(directory, /^activestations.*\.xml$/i),
    (content) => documentSchema.parse(xmlParser.parse(content)).stations.station,
  );
}
