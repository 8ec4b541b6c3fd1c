import type { Instant } from '../../../core/schemas/primitives';

export type FeedName = 'observations' | 'tides' | 'points' | 'grids' | 'alerts' | 'zones';

/** Alerts have their own client, so that a forecast backlog or outage never delays a warning. */
export type ProviderName = 'ndbc' | 'coops' | 'nws' | 'nws_alerts';

export interface FeedRequest {
  path: string;
  maxBodyBytes: number;
  headers?: Record<string, string>;
}

interface ParseContext<Value> {
  key: string;
  now: Instant;
  /** The cached value that the response replaces. */
  previous: Value | undefined;
}

/**
 * One provider endpoint: how to request, parse and cache it. `Value` is stored as JSON, so a change
 * to its shape needs a migration that empties `feed_cache`.
 */
export interface Feed<Value> {
  name: FeedName;
  provider: ProviderName;
  /** `live` values change with the weather. An expired `reference` value is almost always valid. */
  kind: 'live' | 'reference';
  /** The age at which a value is fetched again. */
  maxAgeMs: number;
  /** The age up to which a value is served when it cannot be fetched again. */
  retentionMs: number;
  buildRequest(key: string, now: Instant): FeedRequest;
  /** Throws when `body` is not a usable answer. */
  parse(body: string, context: ParseContext<Value>): Value;
}
