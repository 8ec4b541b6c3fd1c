import * as z from 'zod';

import { launchKindSchema, launchSummarySchema } from './launch';
import { coordinatesSchema } from './primitives';

export const MAX_QUERY_LENGTH = 100;

/** Unlike `z.coerce.number()`, rejects an empty parameter instead of reading it as 0. */
const numericParameterSchema = z.string().trim().min(1).transform(Number);

/** The query string of `GET /launches`. */
export const searchQuerySchema = z
  .object({
    q: z
      .string()
      .max(MAX_QUERY_LENGTH, `Keep the search to ${MAX_QUERY_LENGTH} characters or fewer.`)
      .refine((query) => !query.includes('\0'), 'The search has a character that is not allowed.')
      .default(''),
    kind: launchKindSchema.optional(),
    lat: numericParameterSchema.pipe(coordinatesSchema.shape.lat).optional(),
    lon: numericParameterSchema.pipe(coordinatesSchema.shape.lon).optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    message: 'Give both lat and lon, or neither.',
  });

const searchResultSchema = launchSummarySchema.extend({
  /** The name of the home waterway. */
  waterwayName: z.string(),
  /** From the zip code in the query, else from the request's origin. Null without either. */
  distanceMi: z.number().nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({ results: z.array(searchResultSchema) });
