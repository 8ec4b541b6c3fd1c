import * as z from 'zod';

import { instantSchema } from './primitives';
import { parseBoatLength } from '../boats/parseBoatLength';

export const MAX_BOAT_COUNT = 10;
const MAX_NAME_LENGTH = 40;
const LENGTH_MESSAGE = 'Enter a length between 8 and 40 ft.';

export const hullSchema = z.enum(
  ['skiff', 'center_console', 'bay_boat', 'pontoon', 'jon', 'other'],
  'Choose a hull type.',
);
export type Hull = z.infer<typeof hullSchema>;

const nameSchema = z
  .string('Give your boat a name.')
  .trim()
  .min(1, 'Give your boat a name.')
  // Counts code points, as PostgreSQL does, so an emoji is one character.
  .refine((name) => Array.from(name).length <= MAX_NAME_LENGTH, 'Keep the name to 40 characters.')
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use only letters, numbers, symbols and emoji in the name.');

const lengthFtSchema = z.number(LENGTH_MESSAGE).min(8, LENGTH_MESSAGE).max(40, LENGTH_MESSAGE);

/** Shared by the boat form and the server. `lengthFt` accepts a number or typed text. */
export const boatInputSchema = z.object({
  name: nameSchema,
  lengthFt: z
    .union([z.number(), z.string().max(32, LENGTH_MESSAGE)], LENGTH_MESSAGE)
    .transform((length) => (typeof length === 'string' ? parseBoatLength(length) : length))
    .pipe(lengthFtSchema),
  hull: hullSchema,
});
export type BoatInput = z.infer<typeof boatInputSchema>;

export const boatSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  name: z.string(),
  lengthFt: lengthFtSchema,
  hull: hullSchema,
  createdAt: instantSchema,
});
export type Boat = z.infer<typeof boatSchema>;

/** The fields that determine a boat's limits. */
export type BoatProfile = Pick<Boat, 'lengthFt' | 'hull'>;
