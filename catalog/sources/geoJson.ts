import { center } from '@turf/center';
import * as z from 'zod';

import { coordinatesSchema } from '../../core/schemas/primitives';
import { parseFile } from '../parseFile';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema);

export const polygonalGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
]);

/** Reduces a geometry to the center of its bounding box. */
export const geometryCenterSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    polygonalGeometrySchema,
  ])
  .transform((geometry): unknown => {
    const [lon, lat] = center(geometry).geometry.coordinates;
    return { lat, lon };
  })
  .pipe(coordinatesSchema);

/** Reads the GeoJSON FeatureCollection at `path`, parsing each feature with `featureSchema`. */
export function readFeatures<Feature>(
  path: string,
  featureSchema: z.ZodType<Feature>,
): Promise<Feature[]> {
  const collectionSchema = z.object({ features: z.array(featureSchema) });
  return parseFile(
    path,
    (content) => collectionSchema.parse(JSON.parse(content.toString())).features,
  );
}
