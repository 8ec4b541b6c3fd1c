import * as z from 'zod';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** An ISO 8601 string on the wire and an `Instant` in memory. */
export const instantSchema = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (instant) => new Date(instant).toISOString(),
});

/** A calendar date in the launch's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date();

export const catalogIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,119}$/);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;
