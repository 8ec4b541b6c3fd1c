import { HOUR_MS } from './durations';
import type { Interval } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';

export function floorToHour(instant: Instant): Instant {
  return Math.floor(instant / HOUR_MS) * HOUR_MS;
}

export function getDurationMs(interval: Interval): number {
  return interval.end - interval.start;
}

/** Splits `interval` at each clock hour. The first and last parts can be shorter than an hour. */
export function splitByHour(interval: Interval): Interval[] {
  const parts: Interval[] = [];
  let start = interval.start;
  while (start < interval.end) {
    const end = Math.min(floorToHour(start) + HOUR_MS, interval.end);
    parts.push({ start, end });
    start = end;
  }
  return parts;
}
