import * as z from 'zod';

import { boatSchema } from './boat';
import { launchSummarySchema } from './launch';
import { catalogIdSchema, instantSchema } from './primitives';

export const MAX_FAVORITE_COUNT = 25;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: instantSchema,
  activeBoatId: z.uuid().nullable(),
  activeLaunchId: catalogIdSchema.nullable(),
  isPro: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

const favoriteSchema = z.object({
  launchId: catalogIdSchema,
  /** The name at the time of saving, which outlives the catalog entry. */
  launchName: z.string(),
  addedAt: instantSchema,
  /** Null when the launch is no longer in the catalog. */
  launch: launchSummarySchema.nullable(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** All user data that a device mirrors. */
export const accountSchema = z.object({
  user: userSchema,
  /** Oldest first. */
  boats: z.array(boatSchema),
  /** Oldest first. */
  favorites: z.array(favoriteSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.object({
  activeBoatId: z.uuid().optional(),
  activeLaunchId: catalogIdSchema.optional(),
});
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const boatListSchema = z.object({ boats: z.array(boatSchema) });

export const pushTokenRequestSchema = z.object({
  /** Up to 1,024 printable ASCII characters. */
  pushToken: z.string().regex(/^[ -~]{1,1024}$/, "This device's push token is not valid."),
});
