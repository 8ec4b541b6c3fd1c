import * as z from 'zod';

import { cameraSchema } from '../../core/schemas/catalog';
import {
  launchKindSchema,
  stationIdSchema,
  stationSchema,
  waterwaySchema,
} from '../../core/schemas/launch';
import { catalogIdSchema, coordinatesSchema } from '../../core/schemas/primitives';

const ADDRESS_PATTERN = /^(?<town>[^,]+), (?<state>[A-Z]{2}) (?<zip>\d{5})$/;

const nameSchema = z.string().min(1);

const positionSchema = z
  .tuple([coordinatesSchema.shape.lat, coordinatesSchema.shape.lon])
  .transform(([lat, lon]) => ({ lat, lon }));

const addressSchema = z
  .string()
  .regex(ADDRESS_PATTERN, 'Expected "Town, ST 12345"')
  .transform((address): unknown => ADDRESS_PATTERN.exec(address)?.groups)
  .pipe(z.object({ town: z.string(), state: z.string(), zip: z.string() }));

const guideCameraSchema = z
  .strictObject({ name: nameSchema, position: positionSchema, url: cameraSchema.shape.url })
  .transform(({ position, ...camera }) => ({ ...position, ...camera }));

const guideWaterwaySchema = z
  .strictObject({
    name: nameSchema,
    type: waterwaySchema.shape.type,
    point: positionSchema,
    zones: waterwaySchema.shape.marineZones,
    windStations: z.array(stationIdSchema),
    waveStations: z.array(stationIdSchema).optional(),
    /** Key of the open waterway that supplies the wave stations and the wave forecast point. */
    wavesFrom: catalogIdSchema.optional(),
    shelterFactor: waterwaySchema.shape.shelterFactor,
    camera: guideCameraSchema.optional(),
  })
  .refine(({ waveStations, wavesFrom }) => Boolean(waveStations) !== Boolean(wavesFrom), {
    path: ['waveStations'],
    error: 'Expected exactly one of waveStations and wavesFrom',
  })
  .refine(({ shelterFactor, wavesFrom }) => shelterFactor === 1 || wavesFrom !== undefined, {
    path: ['shelterFactor'],
    error: "Expected 1 without wavesFrom: the waterway's own waves would be discounted twice",
  })
  .refine(({ shelterFactor, type }) => shelterFactor === 1 || type !== 'nearshore', {
    path: ['shelterFactor'],
    error: 'Expected 1 for a nearshore waterway',
  });
export type GuideWaterway = z.infer<typeof guideWaterwaySchema>;

const guideLaunchSchema = z.strictObject({
  name: nameSchema,
  kind: launchKindSchema,
  address: addressSchema,
  position: positionSchema,
  /** Waterway keys, home waterway first. */
  waterways: z
    .array(catalogIdSchema)
    .min(1)
    .refine((keys) => new Set(keys).size === keys.length, 'Expected no duplicate waterway'),
  /** Overrides the nearest CO-OPS station when that one is on other water. */
  tideStation: z.string().optional(),
});
export type GuideLaunch = z.infer<typeof guideLaunchSchema>;

export const areaFileSchema = z.strictObject({
  name: nameSchema,
  waterways: z.record(catalogIdSchema, guideWaterwaySchema),
  launches: z.record(catalogIdSchema, guideLaunchSchema),
});
export type AreaFile = z.infer<typeof areaFileSchema>;

export const stationsFileSchema = z
  .record(
    stationIdSchema,
    z.strictObject({ name: nameSchema, kind: stationSchema.shape.kind, position: positionSchema }),
  )
  .transform((stations) =>
    Object.entries(stations).map(([id, { position, ...station }]) => ({
      id,
      ...station,
      ...position,
    })),
  );
