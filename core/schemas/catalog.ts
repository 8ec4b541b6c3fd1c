import * as z from 'zod';

import { launchBaseSchema, stationSchema, waterwaySchema } from './launch';
import { catalogIdSchema, coordinatesSchema } from './primitives';

export const cameraSchema = coordinatesSchema.extend({
  name: z.string().min(1),
  url: z.string().regex(/^https?:\/\/\S+$/),
});
export type Camera = z.infer<typeof cameraSchema>;

const catalogLaunchSchema = launchBaseSchema.extend({
  /** The first entry is the home waterway. */
  waterwayIds: z.array(catalogIdSchema).min(1),
  camera: cameraSchema.optional(),
});
export type CatalogLaunch = z.infer<typeof catalogLaunchSchema>;

/** The file format of both the bundled and the national catalog. */
export const catalogSchema = z.object({
  formatVersion: z.literal(1),
  /** Attribution lines that the data's licenses require. */
  credits: z.array(z.string()),
  stations: z.array(stationSchema),
  waterways: z.array(waterwaySchema),
  launches: z.array(catalogLaunchSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
