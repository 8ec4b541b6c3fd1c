import * as z from 'zod';

import { findLastFetchTime } from './cache/feedStore';
import { instantSchema } from '../../core/schemas/primitives';
import type { Database } from '../db/database';

const PROVIDER_FEEDS = [
  { provider: 'ndbc', feed: 'observations' },
  { provider: 'coops', feed: 'tides' },
  { provider: 'nws', feed: 'points' },
  { provider: 'nws', feed: 'grids' },
  { provider: 'nws', feed: 'alerts' },
  { provider: 'nws', feed: 'zones' },
] as const;

export const providerStatusSchema = z.object({
  provider: z.string(),
  feed: z.string(),
  /** Null when the cache holds no answer of the feed. */
  lastSuccessAt: instantSchema.nullable(),
});
type ProviderStatus = z.infer<typeof providerStatusSchema>;

/** One entry per feed, so that working forecasts do not hide failing alerts. */
export function listProviderStatuses(db: Database): Promise<ProviderStatus[]> {
  return Promise.all(
    PROVIDER_FEEDS.map(async ({ provider, feed }) => ({
      provider,
      feed,
      lastSuccessAt: await findLastFetchTime(db, feed),
    })),
  );
}
