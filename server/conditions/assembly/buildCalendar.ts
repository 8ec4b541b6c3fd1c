import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { getTimes } from 'suncalc';

import type { Calendar, Interval, LocalDay } from '../../../core/schemas/conditions';
import type { Coordinates, Instant } from '../../../core/schemas/primitives';

interface ZoneCalendar {
  days: Omit<LocalDay, 'daylight'>[];
  offsets: Calendar['offsets'];
}

/** Time zone lookups cost more than the rest of a launch's conditions together. */
const zoneCalendars = new LRUCache<string, ZoneCalendar>({ max: 200 });

/** Returns the moment at which the UTC offset changes during the day, if it does. */
function findOffsetTransition(midnight: DateTime): DateTime | null {
  if (midnight.plus({ days: 1 }).offset === midnight.offset) return null;
  const hours = Array.from({ length: 25 }, (_, index) => midnight.plus({ hours: index + 1 }));
  return hours.find((hour) => hour.offset !== midnight.offset) ?? null;
}

function buildZoneCalendar(localNow: DateTime, dayCount: number): ZoneCalendar {
  const yesterday = localNow.startOf('day').minus({ days: 1 });
  const midnights = Array.from({ length: dayCount + 1 }, (_, days) => yesterday.plus({ days }));
  const transitions = midnights.flatMap((midnight) => findOffsetTransition(midnight) ?? []);
  return {
    days: midnights.map((midnight) => ({
      date: midnight.toFormat('yyyy-MM-dd'),
      start: midnight.toMillis(),
      end: midnight.plus({ days: 1 }).toMillis(),
    })),
    offsets: [yesterday, ...transitions].map((time) => ({
      start: time.toMillis(),
      minutes: time.offset,
      abbreviation: time.toFormat('ZZZZ'),
    })),
  };
}

function getZoneCalendar(timeZone: string, now: Instant, dayCount: number): ZoneCalendar {
  const localNow = DateTime.fromMillis(now, { zone: timeZone, locale: 'en-US' });
  const key = `${timeZone}/${localNow.toISODate()}/${dayCount}`;
  const calendar = zoneCalendars.get(key) ?? buildZoneCalendar(localNow, dayCount);
  zoneCalendars.set(key, calendar);
  return calendar;
}

function findDaylight(day: Interval, { lat, lon }: Coordinates): Interval | null {
  // suncalc picks the solar day nearest to its argument, so midnight could give the day before.
  const midday = new Date((day.start + day.end) / 2);
  const { sunrise, sunset, alwaysDown } = getTimes(midday, lat, lon);
  if (alwaysDown) return null;
  // The first polar day has only a sunrise, and the last has only a sunset.
  return { start: sunrise?.getTime() ?? day.start, end: sunset?.getTime() ?? day.end };
}

/** Builds the local days from yesterday through the `dayCount` days that start with today. */
export function buildCalendar(
  location: Coordinates & { timeZone: string },
  now: Instant,
  dayCount: number,
): Calendar {
  const { days, offsets } = getZoneCalendar(location.timeZone, now, dayCount);
  return { days: days.map((day) => ({ ...day, daylight: findDaylight(day, location) })), offsets };
}
