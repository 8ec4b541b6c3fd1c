import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, MINUTE_MS } from './durations';
import { requireDefined } from '../requireDefined';
import type { Calendar, LocalDay } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';

dayjs.extend(utc);

export function getUtcOffset(calendar: Calendar, instant: Instant): Calendar['offsets'][number] {
  const offset = calendar.offsets.findLast(({ start }) => start <= instant);
  return offset ?? requireDefined(calendar.offsets[0], 'UTC offset');
}

function toLocalMs(calendar: Calendar, instant: Instant): number {
  return instant + getUtcOffset(calendar, instant).minutes * MINUTE_MS;
}

/** Returns a UTC-mode value whose fields are the launch's wall clock, in any device time zone. */
export function toLocalTime(calendar: Calendar, instant: Instant): Dayjs {
  return dayjs.utc(toLocalMs(calendar, instant));
}

/** Returns 0 when `instant` is on the same local date as `now`, 1 on the next, and so on. */
export function getDayOffset(calendar: Calendar, instant: Instant, now: Instant): number {
  return (
    Math.floor(toLocalMs(calendar, instant) / DAY_MS) -
    Math.floor(toLocalMs(calendar, now) / DAY_MS)
  );
}

/** Returns the local date `dayOffset` days after that of `instant`, as YYYY-MM-DD. */
export function getLocalDate(calendar: Calendar, instant: Instant, dayOffset = 0): string {
  return new Date(toLocalMs(calendar, instant) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Returns undefined for a `date` outside the calendar, as with conditions cached days ago. */
export function findLocalDay(calendar: Calendar, date: string): LocalDay | undefined {
  return calendar.days.find((day) => day.date === date);
}
