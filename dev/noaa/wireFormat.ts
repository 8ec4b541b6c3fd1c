import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Instant } from '../../core/schemas/primitives';

dayjs.extend(utc);

// Independent of the server's conversions, so that a wrong factor there fails a test.
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NAUTICAL_MILE = 1852;

/** Bodies link to the real origin, as the real service's do behind any proxy. */
export const NWS_ORIGIN = 'https://api.weather.gov';
export const NWS_OFFICE_ID = 'SMP';

export function formatUtc(time: Instant, template: string): string {
  return dayjs.utc(time).format(template);
}

export function parseUtc(text: string): Instant {
  return dayjs.utc(text).valueOf();
}

export function formatNwsTime(time: Instant): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, '+00:00');
}
