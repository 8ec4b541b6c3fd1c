import { center } from '@turf/center';
import * as z from 'zod';

import { coordinatesSchema } from '../../core/schemas/primitives';
import { parseTextFile } from '../parseFile';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema);

export const polygonalGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
]);

/** Reads a property as trimmed text, which is empty for null. */
export const propertyTextSchema = z
  .union([z.string(), z.number(), z.null()], 'Expected text, a number or null')
  .transform((value) => String(value ?? '').trim());

/** Reduces a geometry to the center of its bounding box. A feature may have no geometry. */
export const geometryCenterSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
    polygonalGeometrySchema,
  ])
  .transform((geometry): unknown => {
    const [lon, lat] = center(geometry).geometry.coordinates;
    return { lat, lon };
  })
  .pipe(coordinatesSchema)
  .nullable();

/** Reads the GeoJSON FeatureCollection at `path`, parsing each feature with `featureSchema`. */
export function readFeatures<Feature>(
  path: string,
  featureSchema: z.ZodType<Feature>,
): Promise<Feature[]> {
  const collectionSchema = z.object({
    features: z.array(featureSchema).min(1, 'Expected at least one feature'),
  });
  return parseTextFile(path, (text) => collectionSchema.parse(JSON.parse(text)).features);
}
