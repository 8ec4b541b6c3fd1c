import type { Instant } from '../schemas/primitives';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const MAX_FRESH_AGE_MS = HOUR_MS;
const EXPIRY_AGE_MS = 3 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

/** True from three hours after `timestamp`, and for a future `timestamp`, whose age is unknown. */
export function isExpired(timestamp: Instant, now: Instant): boolean {
  return now - timestamp >= EXPIRY_AGE_MS || timestamp - now > MAX_CLOCK_SKEW_MS;
}

export function isStale(timestamp: Instant, now: Instant): boolean {
  return now - timestamp > MAX_FRESH_AGE_MS;
}

/** Returns the first instants at which data from `timestamp` is stale and is expired. */
export function listAgeTransitions(timestamp: Instant): Instant[] {
  return [timestamp + MAX_FRESH_AGE_MS + 1, timestamp + EXPIRY_AGE_MS];
}
